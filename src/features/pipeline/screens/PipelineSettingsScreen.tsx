import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  api,
  useGetLostReasonsQuery,
  useListStagesQuery,
  useReplaceLostReasonsMutation,
  useUpdateStageMutation,
} from '@core/api';
import type { Stage } from '@core/api';
import { useAccount } from '@core/session/sessionHooks';
import { useAppDispatch } from '@core/storeHooks';
import {
  AppBar,
  Card,
  Icon,
  IconButton,
  LabelListField,
  ListGroup,
  ListItem,
  NoPermission,
  QueryBoundary,
  Row,
  ScreenContainer,
  ScreenScrollView,
  SectionHeader,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import { useSheetState, useToast } from '@shared/hooks';

import { StageSheet } from '../components/StageSheet';

export const PipelineSettingsScreen: React.FC = () => {
  const { t } = useTranslation('pipeline');
  const dispatch = useAppDispatch();
  const canEdit = useAccount().permissions.editPipeline;
  const { showApiError } = useToast();
  const stageSheet = useSheetState<Stage>();
  const stagesQuery = useListStagesQuery();
  const { data: lostReasons } = useGetLostReasonsQuery();
  const [updateStage] = useUpdateStageMutation();
  const [replaceLostReasons] = useReplaceLostReasonsMutation();

  const moveStage = ({ id }: Stage, order: number) =>
    updateStage({ id, updateStageRequest: { order } }).unwrap().catch(showApiError);
  const handleReasonsChange = (names: string[]) => {
    const patch = dispatch(
      api.util.updateQueryData('getLostReasons', undefined, () => ({ names })),
    );
    replaceLostReasons({ lostReasonList: { names } })
      .unwrap()
      .catch(error => {
        patch.undo();
        showApiError(error);
      });
  };

  return (
    <ScreenContainer header={<AppBar title={t('settingsTitle')} />}>
      {canEdit ? (
        <QueryBoundary query={stagesQuery}>
          {({ items: stages }) => (
            <ScreenScrollView>
              <SectionHeader title={t('stage.heading')} />
              <ListGroup dividerInset={SPACING.lg}>
                {stages.map((stage, index) => (
                  <Row key={stage.id} style={styles.stageRow}>
                    <View style={styles.stage}>
                      <ListItem
                        title={stage.name}
                        subtitle={t('stage.chance', { percentage: stage.probabilityPct })}
                        hasChevron={false}
                        onPress={() => stageSheet.openSheet(stage)}
                      />
                    </View>
                    <IconButton
                      icon="arrow-up"
                      label={t('stage.moveUp', { name: stage.name })}
                      isDisabled={index === 0}
                      onPress={() => moveStage(stage, index - 1)}
                    />
                    <IconButton
                      icon="arrow-down"
                      label={t('stage.moveDown', { name: stage.name })}
                      isDisabled={index === stages.length - 1}
                      onPress={() => moveStage(stage, index + 1)}
                    />
                  </Row>
                ))}
                <ListItem
                  title={t('stage.add')}
                  titleColor="primaryText"
                  leading={<Icon name="plus" color="primaryText" />}
                  hasChevron={false}
                  onPress={stageSheet.openSheet}
                />
              </ListGroup>
              {lostReasons && (
                <>
                  <SectionHeader title={t('lostReason.heading')} />
                  <Card isPadded>
                    <LabelListField
                      label={t('lostReason.add')}
                      hint={t('lostReason.settingsHint')}
                      value={lostReasons.names}
                      maxLength={100}
                      onChange={handleReasonsChange}
                    />
                  </Card>
                </>
              )}
            </ScreenScrollView>
          )}
        </QueryBoundary>
      ) : (
        <NoPermission />
      )}
      <StageSheet key={stageSheet.key} {...stageSheet.sheetProps} stage={stageSheet.subject} />
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  stageRow: { gap: 0, paddingRight: SPACING.sm },
  stage: { flex: 1 },
});
