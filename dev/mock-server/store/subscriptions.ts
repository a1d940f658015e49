import { randomInt } from 'node:crypto';

import type { BillingStore } from '../../../src/core/api/generated';

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

export type SubscriptionStatus = 'active' | 'cancelled' | 'grace' | 'expired';

export interface Order {
  store: BillingStore;
  seats: number;
  workspaceId: string;
}

export interface MockSubscription extends Order {
  token: string;
  status: SubscriptionStatus;
  renewalSeats: number;
  expiresAt: number;
  isAcknowledged: boolean;
}

export type FindSubscription = (token: string) => MockSubscription | undefined;

export const buildProductId = (seats: number) => `deskbell.seats.${seats}`;

/** As in both stores, an upgrade applies at once and a downgrade at the next renewal. */
export function applyOrder(current: MockSubscription | undefined, order: Order): MockSubscription {
  if (current && current.status !== 'expired' && order.seats < current.seats) {
    return { ...current, status: 'active', renewalSeats: order.seats };
  }
  return {
    ...order,
    token: current?.token ?? String(randomInt(10 ** 13, 10 ** 14)),
    status: 'active',
    renewalSeats: order.seats,
    expiresAt: Date.now() + PERIOD_MS,
    isAcknowledged: false,
  };
}

/** `active` is a successful renewal and `grace` a failed one. */
export function applyStatus(
  current: MockSubscription,
  status: SubscriptionStatus,
): MockSubscription {
  switch (status) {
    case 'active':
      return { ...current, status, seats: current.renewalSeats, expiresAt: Date.now() + PERIOD_MS };
    case 'cancelled':
      return { ...current, status };
    default:
      return { ...current, status, expiresAt: Date.now() };
  }
}
