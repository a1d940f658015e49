import { Linking, Platform } from 'react-native';

import type { PlanStatus, PurchaseReceipt } from '@core/api';
import type { KeyValueStorage } from '@core/services/types';
import type { BillingService } from '@core/services/vendorTypes';

import type { ApiClient } from './stack/ApiClient';

type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'refused';

export interface FakeBilling extends BillingService {
  /** Makes the mock store renew, fail to renew or end the subscription, and notify the server. */
  setStatus(status: PlanStatus): Promise<void>;
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
}

export const SAMPLE_PLANS = [
  { seats: 1, price: 19, currency: 'EUR' },
  { seats: 3, price: 48, currency: 'EUR' },
  { seats: 5, price: 75, currency: 'EUR' },
  { seats: 10, price: 140, currency: 'EUR' },
];

const ACCOUNT_KEY = 'deskbell.dev.storeAccount';

/** Buys from the mock store, with one store account per device. */
export function createFakeBilling(mockServer: ApiClient, storage: KeyValueStorage): FakeBilling {
  const store = Platform.OS === 'ios' ? 'app_store' : 'play_store';
  let purchaseOutcome: PurchaseOutcome = 'purchased';

  const getAccountPath = async () => {
    const accountId = (await storage.getItem(ACCOUNT_KEY)) ?? Math.random().toString(36).slice(2);
    await storage.setItem(ACCOUNT_KEY, accountId);
    return `/store/accounts/${accountId}`;
  };
  const getReceipt = async () =>
    mockServer.get<PurchaseReceipt | null>(`${await getAccountPath()}/receipt`);

  return {
    termsUrl: `${mockServer.baseUrl}/store/legal`,
    privacyUrl: `${mockServer.baseUrl}/store/legal`,
    getPlans: async () => SAMPLE_PLANS,
    async purchase(seats, workspaceId) {
      if (purchaseOutcome === 'refused') {
        throw new Error('The mock store refused the payment');
      }
      if (purchaseOutcome !== 'purchased') {
        return { status: purchaseOutcome };
      }
      return {
        status: 'purchased',
        receipt: await mockServer.post(`${await getAccountPath()}/purchases`, {
          store,
          seats,
          workspaceId,
        }),
      };
    },
    restore: getReceipt,
    status: getReceipt,
    openManagement: async () => Linking.openURL(mockServer.baseUrl + (await getAccountPath())),
    setStatus: async status => mockServer.post(await getAccountPath(), { status }),
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
  };
}
