import {
  getStoreBillingModule,
  type StoreBillingModule,
  type StorePurchase,
} from '../../modules/store-billing';
import { UNLOCK_PRODUCT_ID } from '../constants/billing';
import { BillingError } from './billingError';

export interface Product {
  id: string;
  localizedPrice: string;
}

/** Every promise rejects with a `BillingError` only. None has a timeout of its own. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<{ txnId: string }>;
  /** Returns the owned transaction ids. May prompt for sign-in, which the user can cancel. */
  restore(): Promise<string[]>;
  /**
   * Returns the owned transaction ids without a prompt. Call it on every start and foreground,
   * also when unlocked: it repeats a failed acknowledgement, without which Google Play refunds
   * the purchase after three days.
   */
  getOwnedTransactionIds(): Promise<string[]>;
  /** Reports purchases that complete outside `buy`. Returns the function that unsubscribes. */
  subscribe(listener: (txnId: string) => void): () => void;
}

function isOwnedUnlock(purchase: StorePurchase): boolean {
  return (
    purchase.productId === UNLOCK_PRODUCT_ID &&
    purchase.state === 'purchased' &&
    purchase.isVerified
  );
}

/** Starts to finish the owned unlocks among `purchases` and returns their transaction ids. */
function acceptPurchases(store: StoreBillingModule, purchases: StorePurchase[]): string[] {
  const ownedPurchases = purchases.filter(isOwnedUnlock);
  for (const purchase of ownedPurchases.filter(({ isFinished }) => !isFinished)) {
    // The user has paid, so a failure must not hold back the unlock. The next query retries.
    store.finishPurchase(purchase.transactionId).catch(() => undefined);
  }
  return ownedPurchases.map((purchase) => purchase.transactionId);
}

async function queryOwnedTransactionIds(store: StoreBillingModule): Promise<string[]> {
  return acceptPurchases(store, await store.getPurchases());
}

async function buyUnlock(store: StoreBillingModule): Promise<{ txnId: string }> {
  const result = await store.purchase(UNLOCK_PRODUCT_ID);
  if (result.status === 'cancelled' || result.status === 'pending') {
    throw new BillingError(result.status);
  }
  const purchases =
    result.status === 'alreadyOwned' ? await store.getPurchases() : result.purchases;
  const [txnId] = acceptPurchases(store, purchases);
  if (txnId === undefined) {
    const isPending = purchases.some((purchase) => purchase.state === 'pending');
    throw new BillingError(isPending ? 'pending' : 'unavailable');
  }
  return { txnId };
}

async function restoreUnlock(store: StoreBillingModule): Promise<string[]> {
  // After a reinstall the store usually knows the purchase already, which saves the prompt.
  const transactionIds = await queryOwnedTransactionIds(store);
  if (transactionIds.length > 0) return transactionIds;
  if (!(await store.syncPurchases())) throw new BillingError('cancelled');
  return queryOwnedTransactionIds(store);
}

export function createDeviceBilling(): Billing {
  const store = getStoreBillingModule();

  async function callStore<T>(request: (store: StoreBillingModule) => Promise<T>): Promise<T> {
    if (store === null) throw new BillingError('unavailable');
    try {
      return await request(store);
    } catch (error) {
      if (error instanceof BillingError) throw error;
      throw new BillingError('unavailable', { cause: error });
    }
  }

  return {
    getProduct: () => callStore((linkedStore) => linkedStore.getProduct(UNLOCK_PRODUCT_ID)),
    buy: () => callStore(buyUnlock),
    restore: () => callStore(restoreUnlock),
    getOwnedTransactionIds: () => callStore(queryOwnedTransactionIds),
    subscribe(listener) {
      const subscription = store?.addListener('onPurchaseUpdated', (purchase) => {
        acceptPurchases(store, [purchase]).forEach((txnId) => listener(txnId));
      });
      return () => subscription?.remove();
    },
  };
}
