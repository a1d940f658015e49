import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSubmitPurchaseMutation } from '@core/api';
import { useServices } from '@core/services/ServicesContext';
import { useIsOwner, useWorkspace } from '@core/session/sessionHooks';

/** Opens the Paywall when the app starts without a plan, and when the plan expires. */
export function usePaywallRedirect(): void {
  const navigation = useNavigation();
  const { billing } = useServices();
  const isOwner = useIsOwner();
  const isExpired = useWorkspace().planStatus === 'expired';
  const [submitPurchase] = useSubmitPurchaseMutation();

  useEffect(() => {
    if (isExpired) {
      navigation.navigate('Paywall');
    }
  }, [isExpired, navigation]);

  // The app may have closed between a payment and its verification.
  useEffect(() => {
    if (isExpired && isOwner) {
      billing.status().then(
        purchaseReceipt => purchaseReceipt && submitPurchase({ purchaseReceipt }),
        error => console.warn('Cannot read the store subscription', error),
      );
    }
  }, [billing, isExpired, isOwner, submitPurchase]);
}
