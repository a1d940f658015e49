import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAccount, useWorkspace } from '@core/session/sessionHooks';
import { Card, Icon, Row, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';
import { getInitials } from '@shared/utils';

export const WorkspaceCard: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { user } = useAccount();
  const workspace = useWorkspace();
  return (
    <Card>
      <TouchableRipple
        role="button"
        onPress={() => navigation.navigate(user.role === 'owner' ? 'BusinessProfile' : 'Profile')}>
        <Row gap="md" style={styles.row}>
          <View aria-hidden style={[styles.logo, { backgroundColor: colors.textPrimary }]}>
            <Text variant="title" color="surface" allowFontScaling={false}>
              {getInitials(workspace.name)}
            </Text>
          </View>
          <View style={styles.titles}>
            <Text variant="title" numberOfLines={2}>
              {workspace.name}
            </Text>
            <Text
              variant="label"
              color="textTertiary"
              numberOfLines={2}>{`${user.name} · ${t(`roles.${user.role}`)}`}</Text>
          </View>
          <Icon name="chevron-right" color="outline" />
        </Row>
      </TouchableRipple>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { padding: SPACING.md, paddingLeft: SPACING.lg },
  logo: {
    width: 46,
    height: 46,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titles: { flex: 1 },
});
