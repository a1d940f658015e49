import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { FlexibleColumn, PlatformIcon, PressableSurface, Row, Text } from '@shared/components';
import { PLATFORMS } from '@shared/constants';
import { useColors } from '@shared/hooks';

import type { ReportSectionProps } from '../figures.config';
import { useReportFormatters } from '../hooks/useReportFormatters';
import { ReportCard } from './ReportCard';
import { ShareRow } from './ShareRow';

const SIZE = 96;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export const ChannelMixCard: React.FC<ReportSectionProps> = ({ report, onRecordsOpen }) => {
  const { t } = useTranslation('reports');
  const colors = useColors();
  const { formatCount } = useReportFormatters();
  const totalCount = report.conversationCount;
  const { channels } = report;
  const arcLengthPerConversation = CIRCUMFERENCE / totalCount;
  const countPrecedingConversations = (index: number) =>
    channels.slice(0, index).reduce((sum, channel) => sum + channel.conversationCount, 0);
  const arcGap = channels.length > 1 ? 2 : 0;

  return (
    <ReportCard
      title={t('channels.title')}
      figures={['channels']}
      emptyMessage={totalCount === 0 ? t('channels.empty') : undefined}>
      <Row gap="lg" style={styles.content}>
        <PressableSurface
          onPress={() => onRecordsOpen('channels', { figure: 'conversations' }, t('channels.all'))}
          style={styles.donut}>
          <View style={styles.arcs}>
            <Svg width={SIZE} height={SIZE}>
              {channels.map(({ platform, conversationCount }, index) => (
                <Circle
                  key={platform}
                  cx={SIZE / 2}
                  cy={SIZE / 2}
                  r={RADIUS}
                  fill="none"
                  stroke={colors[PLATFORMS[platform].color]}
                  strokeWidth={STROKE_WIDTH}
                  strokeDasharray={[
                    Math.max(conversationCount * arcLengthPerConversation - arcGap, 1),
                    CIRCUMFERENCE,
                  ]}
                  strokeDashoffset={-countPrecedingConversations(index) * arcLengthPerConversation}
                />
              ))}
            </Svg>
          </View>
          <Text
            variant={totalCount < 10_000 ? 'titleLarge' : 'titleSmall'}
            maxFontSizeMultiplier={1.1}>
            {formatCount(totalCount)}
          </Text>
          <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={1.1}>
            {t('channels.chats', { count: totalCount })}
          </Text>
        </PressableSurface>
        <FlexibleColumn minWidth={190}>
          {channels.map(({ platform, conversationCount }) => (
            <ShareRow
              key={platform}
              label={PLATFORMS[platform].name}
              count={conversationCount}
              totalCount={totalCount}
              leading={<PlatformIcon platform={platform} size={22} />}
              onPress={() =>
                onRecordsOpen(
                  'channels',
                  { figure: 'conversations', platform },
                  PLATFORMS[platform].name,
                )
              }
            />
          ))}
        </FlexibleColumn>
      </Row>
    </ReportCard>
  );
};

const styles = StyleSheet.create({
  content: { flexWrap: 'wrap', justifyContent: 'center', rowGap: 0 },
  donut: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
