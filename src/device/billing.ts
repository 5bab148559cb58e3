export type StoreEntitlement = "owned" | "notOwned" | "pending";
export type PurchaseOutcome = "purchased" | "alreadyOwned" | "pending" | "cancelled" | "refused";

/** The app store's view of the basic edition. Every call rejects when the store gives no dependable answer. */
export interface BillingService {
  getEntitlement(): Promise<StoreEntitlement>;
  /** Returns the price, formatted by the store for the user's storefront. */
  getPrice(): Promise<string>;
  /** Shows the store's payment sheet, so it can take any time. */
  purchaseBasic(): Promise<PurchaseOutcome>;
  /** Can show the store's sign-in dialog, so it can take any time and be cancelled. */
  restore(): Promise<StoreEntitlement | "cancelled">;
  /** Calls `listener` when a purchase completes or is revoked outside a call. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
