import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitPurchaseMutation } from '@core/api';
import type { PurchaseReceipt, Subscription } from '@core/api';
import { useServices } from '@core/services/ServicesContext';
import { useWorkspace } from '@core/session/sessionHooks';
import { refreshAccount } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import { useToast } from '@shared/hooks';

type StoreAction = 'purchase' | 'restore';
type StoreFailure = 'cancelled' | 'pending' | 'refused' | 'nothingToRestore';

/** Each action resolves with the verified subscription, or with null after a toast explains why not. */
export function usePurchase() {
  const { t } = useTranslation('billing');
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const workspace = useWorkspace();
  const { showApiError, showFailure, showSuccess } = useToast();
  const [submitPurchase] = useSubmitPurchaseMutation();
  const [pendingAction, setPendingAction] = useState<StoreAction | null>(null);

  const verifyReceipt = async (purchaseReceipt: PurchaseReceipt) => {
    const { data: subscription, error } = await submitPurchase({ purchaseReceipt });
    if (!subscription) {
      showApiError(error);
      return null;
    }
    await dispatch(refreshAccount());
    if (!subscription.renewalSeats) {
      showSuccess(t('outcomes.active'));
    }
    return subscription;
  };

  const runAction = async (
    action: StoreAction,
    receiptRequest: Promise<PurchaseReceipt | StoreFailure>,
  ) => {
    setPendingAction(action);
    let subscription: Subscription | null = null;
    const outcome = await receiptRequest.catch(() => 'refused' as const);
    if (typeof outcome === 'string') {
      showFailure(t(`outcomes.${outcome}`));
    } else {
      subscription = await verifyReceipt(outcome);
    }
    setPendingAction(null);
    return subscription;
  };

  return {
    pendingAction,
    purchasePlan: (seats: number) =>
      runAction(
        'purchase',
        billing
          .purchase(seats, workspace.id)
          .then(result => (result.status === 'purchased' ? result.receipt : result.status)),
      ),
    restorePurchase: () =>
      runAction(
        'restore',
        billing.restore().then(receipt => receipt ?? 'nothingToRestore'),
      ),
  };
}
