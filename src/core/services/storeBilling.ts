import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import type { BillingService } from './vendorTypes';

/** Implemented in `modules/store-billing`. */
interface StoreBillingModule {
  getProducts(productIds: string[]): Promise<{ id: string; price: number; currency: string }[]>;
  purchase(
    productId: string,
    accountId: string,
    isDowngrade: boolean,
  ): Promise<{ status: 'purchased'; receipt: string } | { status: 'cancelled' | 'pending' }>;
  getCurrentPurchase(): Promise<{ productId: string; receipt: string } | null>;
  syncPurchases(): Promise<void>;
}

const PLAN_SEAT_COUNTS = [1, 3, 5, 10];
const PRODUCT_ID_PREFIX = 'deskbell.seats.';
const MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

const parseSeatCount = (productId: string) => Number(productId.slice(PRODUCT_ID_PREFIX.length));

export function createStoreBilling(): BillingService {
  const nativeModule = requireNativeModule<StoreBillingModule>('StoreBilling');
  const store = Platform.OS === 'ios' ? 'app_store' : 'play_store';
  const getCurrentReceipt: BillingService['status'] = async () => {
    const purchase = await nativeModule.getCurrentPurchase();
    return purchase ? { store, receipt: purchase.receipt } : null;
  };

  return {
    async getPlans() {
      const products = await nativeModule.getProducts(
        PLAN_SEAT_COUNTS.map(seats => PRODUCT_ID_PREFIX + seats),
      );
      return products
        .map(({ id, price, currency }) => ({ seats: parseSeatCount(id), price, currency }))
        .sort((left, right) => left.seats - right.seats);
    },
    async purchase(seats, workspaceId) {
      const currentPurchase = await nativeModule.getCurrentPurchase();
      const isDowngrade = currentPurchase
        ? seats < parseSeatCount(currentPurchase.productId)
        : false;
      const result = await nativeModule.purchase(
        PRODUCT_ID_PREFIX + seats,
        workspaceId,
        isDowngrade,
      );
      return result.status === 'purchased'
        ? { status: 'purchased', receipt: { store, receipt: result.receipt } }
        : result;
    },
    restore: () => nativeModule.syncPurchases().then(getCurrentReceipt),
    status: getCurrentReceipt,
    openManagement: () => Linking.openURL(MANAGEMENT_URLS[store]),
  };
}
