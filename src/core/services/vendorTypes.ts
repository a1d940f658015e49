import type { Notification, PurchaseReceipt } from '../api';

type Unsubscribe = () => void;

export interface Plan {
  seats: number;
  /** The monthly price, in the currency of the user's store account. */
  price: number;
  currency: string;
}

type PurchaseResult =
  { status: 'purchased'; receipt: PurchaseReceipt } | { status: 'cancelled' | 'pending' };

/** The phone's app store. Only the server decides what a receipt is worth. */
export interface BillingService {
  termsUrl?: string;
  privacyUrl?: string;
  getPlans(): Promise<Plan[]>;
  /** Rejects when the store refuses the payment. */
  purchase(seats: number, workspaceId: string): Promise<PurchaseResult>;
  /** Like `status`, after synchronizing with the store, which can ask the user to sign in. */
  restore(): Promise<PurchaseReceipt | null>;
  /** The receipt of the store account's current subscription. */
  status(): Promise<PurchaseReceipt | null>;
  openManagement(): Promise<unknown>;
}

/** Delivers notifications to the phone while the app is closed. */
export interface PushService {
  register(): Promise<void>;
  unregister(): Promise<void>;
  onToken(listener: (token: string) => void): Unsubscribe;
  /** Reports the notifications that the system leaves to the running app to display. */
  onMessage(listener: (notification: Notification) => void): Unsubscribe;
}

export interface GoogleSignInService {
  /** Resolves with null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}

/** The services that need a developer account with Apple or Google. */
export interface VendorServices {
  billing: BillingService;
  push: PushService;
  googleSignIn: GoogleSignInService;
}

/** The system's notification center. */
export interface NotificationService {
  checkPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
  displayNotification(notification: Notification): Promise<void>;
  dismissNotification(collapseKey: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Also reports the tap that started the app. */
  onPress(listener: (notification: Notification) => void): Unsubscribe;
}
