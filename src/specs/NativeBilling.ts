import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StoreProduct = {
  productId: string;
  /** The price as the store formats it. */
  displayPrice: string;
  /** The price in whole currency units, such as 19.99. */
  price: number;
  currencyCode: string;
};

export type StorePurchase = {
  productId: string;
  /** Google Play's purchase token, or StoreKit's transaction id. */
  purchaseToken: string;
  /** `purchased`, `pending` or `suspended`. */
  state: string;
  /** False until `acknowledgePurchase` has succeeded for `purchaseToken`. */
  isAcknowledged: boolean;
  /** Absent for a lifetime purchase, and always on Google Play. */
  expiresAtMs?: number;
};

/**
 * Reports what the store says and decides nothing. Every method rejects with
 * the code `unreachable` (no network or no store) or `refused` (all else).
 */
export interface Spec extends TurboModule {
  /** Omits the ids that the store does not know. */
  getProducts(
    subscriptionIds: string[],
    oneTimeIds: string[],
  ): Promise<StoreProduct[]>;
  /**
   * Opens the payment sheet for a product that `getProducts` returned.
   * Resolves to `purchased`, `pending` or `cancelled`.
   */
  purchase(productId: string): Promise<string>;
  /** The verified purchases in force: none expired, refunded or revoked. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Acknowledges on Google Play; finishes the transaction on StoreKit. */
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  /**
   * Refreshes the store's own cache, which can prompt for credentials.
   * Resolves to false when the user dismisses that prompt.
   */
  syncPurchases(): Promise<boolean>;
  /** Emitted on a renewal, refund, approval or purchase made elsewhere. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
