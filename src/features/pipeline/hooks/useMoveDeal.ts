import { useTranslation } from 'react-i18next';

import { api, useUpdateDealMutation } from '@core/api';
import type { Deal, GetPipelineApiArg, Pipeline, UpdateDealRequest } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useAppDispatch } from '@core/storeHooks';
import { useToast } from '@shared/hooks';
import { parseApiError } from '@shared/utils';

/** Without `stageId`, the deal leaves the board. */
function moveCachedDeal({ columns }: Pipeline, deal: Deal, stageId: string | null | undefined) {
  for (const column of columns) {
    if (column.deals.some(({ id }) => id === deal.id)) {
      column.deals = column.deals.filter(({ id }) => id !== deal.id);
      column.dealCount -= 1;
      column.totalValue = (Number(column.totalValue) - Number(deal.value)).toFixed(2);
    }
    if (column.stage.id === stageId) {
      column.deals = [...column.deals, { ...deal, stageId }].sort((left, right) =>
        left.id < right.id ? 1 : -1,
      );
      column.dealCount += 1;
      column.totalValue = (Number(column.totalValue) + Number(deal.value)).toFixed(2);
    }
  }
}

/** Shows a move at once. If the server refuses it, the card returns and a toast says why. */
export function useMoveDeal(filter: GetPipelineApiArg) {
  const { t } = useTranslation('pipeline');
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormatters();
  const { showApiError, showFailure, showSuccess } = useToast();
  const [updateDeal] = useUpdateDealMutation();

  const moveDeal = async (deal: Deal, change: UpdateDealRequest): Promise<boolean> => {
    const patch = dispatch(
      api.util.updateQueryData('getPipeline', filter, pipeline =>
        moveCachedDeal(pipeline, deal, change.stageId),
      ),
    );
    const { error } = await updateDeal({ id: deal.id, updateDealRequest: change });
    if (!error) {
      return true;
    }
    patch.undo();
    if (parseApiError(error).code === 'forbidden') {
      showFailure(t('notYourDeal'));
    } else {
      showApiError(error);
    }
    return false;
  };

  const winDeal = async (deal: Deal) => {
    if (await moveDeal(deal, { status: 'won' })) {
      showSuccess(t('wonToast', { amount: formatMoney(deal.value) }), {
        label: t('undo'),
        onPress: () => moveDeal(deal, { status: 'open', stageId: deal.stageId }),
      });
    }
  };

  return { moveDeal, winDeal };
}
