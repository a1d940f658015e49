import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContextKind, MessageContext } from '@core/api';
import { useLinkActions } from '@core/services/useLinkActions';
import { Icon, PressableSurface, Row, Text } from '@shared/components';
import type { IconName } from '@shared/components';

interface ContextLabelProps {
  context: MessageContext;
}

const CONTEXT_ICONS: Record<ContextKind, IconName> = {
  story_reply: 'motion-play-outline',
  story_mention: 'at',
  ad: 'bullhorn-outline',
  link: 'link-variant',
  forwarded: 'share',
};

export const ContextLabel: React.FC<ContextLabelProps> = ({ context: { kind, title, url } }) => {
  const { t } = useTranslation('conversation');
  const { openLink } = useLinkActions();
  const color = url ? 'primaryText' : 'textTertiary';
  const label = (
    <Row gap="xs">
      <Icon name={CONTEXT_ICONS[kind]} size={15} color={color} />
      <Text variant="caption" weight="600" color={color} numberOfLines={2} style={styles.text}>
        {[t(`context.${kind}`), title].filter(Boolean).join(' · ')}
      </Text>
      {url ? <Icon name="arrow-top-right" size={14} color={color} /> : null}
    </Row>
  );
  return url ? (
    <PressableSurface role="link" hitSlop={14} onPress={() => openLink(url)}>
      {label}
    </PressableSurface>
  ) : (
    label
  );
};

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
