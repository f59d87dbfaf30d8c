import {
  getStoreBillingModule,
  type StoreBillingModule,
  type StorePurchase,
} from '../../modules/store-billing';
import { UNLOCK_PRODUCT_ID } from '../constants/billing';
import { createDeviceBilling } from './billing';

jest.mock('../../modules/store-billing');

function createPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    productId: UNLOCK_PRODUCT_ID,
    transactionId: 'txn-1',
    state: 'purchased',
    isVerified: true,
    isFinished: false,
    ...overrides,
  };
}

function setUpBilling() {
  const removeListener = jest.fn();
  const store: jest.Mocked<StoreBillingModule> = {
    getProduct: jest.fn(),
    purchase: jest.fn().mockResolvedValue({ status: 'completed', purchases: [createPurchase()] }),
    getPurchases: jest.fn().mockResolvedValue([]),
    syncPurchases: jest.fn().mockResolvedValue(true),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue({ remove: removeListener }),
  };
  jest.mocked(getStoreBillingModule).mockReturnValue(store);
  const emitPurchase = (purchase: StorePurchase) => store.addListener.mock.lastCall?.[1](purchase);
  return { store, billing: createDeviceBilling(), emitPurchase, removeListener };
}

const REFUSED_PURCHASES: [string, Partial<StorePurchase>][] = [
  ['unverified', { isVerified: false }],
  ['revoked', { state: 'revoked' }],
  ['pending', { state: 'pending' }],
  ['of another product', { productId: 'other' }],
];

describe('getProduct', () => {
  it("returns the store's localized price", async () => {
    const { store, billing } = setUpBilling();
    store.getProduct.mockImplementation(async (id) => ({ id, localizedPrice: 'CHF 9.00' }));
    expect(await billing.getProduct()).toEqual({
      id: UNLOCK_PRODUCT_ID,
      localizedPrice: 'CHF 9.00',
    });
  });
});

describe('buy', () => {
  it('returns the transaction id of a verified purchase', async () => {
    expect(await setUpBilling().billing.buy()).toEqual({ txnId: 'txn-1' });
  });

  it('finishes the purchase', async () => {
    const { store, billing } = setUpBilling();
    await billing.buy();
    expect(store.finishPurchase).toHaveBeenCalledWith('txn-1');
  });

  it('succeeds although finishing fails', async () => {
    const { store, billing } = setUpBilling();
    store.finishPurchase.mockRejectedValue(new Error('NETWORK_ERROR'));
    expect(await billing.buy()).toEqual({ txnId: 'txn-1' });
  });

  it.each(['cancelled', 'pending'] as const)('rejects with the status %s', async (status) => {
    const { store, billing } = setUpBilling();
    store.purchase.mockResolvedValue({ status, purchases: [] });
    await expect(billing.buy()).rejects.toMatchObject({ reason: status });
  });

  it('rejects as pending when Google Play completes with a pending purchase', async () => {
    const { store, billing } = setUpBilling();
    const purchases = [createPurchase({ state: 'pending' })];
    store.purchase.mockResolvedValue({ status: 'completed', purchases });
    await expect(billing.buy()).rejects.toMatchObject({ reason: 'pending' });
  });

  it('rejects an unverified purchase as unavailable', async () => {
    const { store, billing } = setUpBilling();
    const purchases = [createPurchase({ isVerified: false })];
    store.purchase.mockResolvedValue({ status: 'completed', purchases });
    await expect(billing.buy()).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('returns the earlier purchase when the product is already owned', async () => {
    const { store, billing } = setUpBilling();
    store.purchase.mockResolvedValue({ status: 'alreadyOwned', purchases: [] });
    store.getPurchases.mockResolvedValue([createPurchase({ transactionId: 'txn-0' })]);
    expect(await billing.buy()).toEqual({ txnId: 'txn-0' });
  });

  it('rejects as unavailable with the store error as its cause', async () => {
    const { store, billing } = setUpBilling();
    const cause = new Error('BILLING_UNAVAILABLE');
    store.purchase.mockRejectedValue(cause);
    await expect(billing.buy()).rejects.toMatchObject({ reason: 'unavailable', cause });
  });
});

describe('getOwnedTransactionIds', () => {
  it('never prompts for sign-in', async () => {
    const { store, billing } = setUpBilling();
    await billing.getOwnedTransactionIds();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('finishes only the purchases that are unfinished', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([
      createPurchase({ transactionId: 'txn-0', isFinished: true }),
      createPurchase(),
    ]);
    await billing.getOwnedTransactionIds();
    expect(store.finishPurchase.mock.calls).toEqual([['txn-1']]);
  });

  it.each(REFUSED_PURCHASES)('ignores a purchase that is %s', async (_name, overrides) => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([createPurchase(overrides)]);
    expect(await billing.getOwnedTransactionIds()).toEqual([]);
    expect(store.finishPurchase).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('skips the prompt when the store knows the purchase', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValue([createPurchase()]);
    expect(await billing.restore()).toEqual(['txn-1']);
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('finds a purchase after the sync', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchases.mockResolvedValueOnce([]).mockResolvedValueOnce([createPurchase()]);
    expect(await billing.restore()).toEqual(['txn-1']);
  });

  it('returns no id when the account owns nothing', async () => {
    expect(await setUpBilling().billing.restore()).toEqual([]);
  });

  it('rejects as cancelled when the user dismisses the sign-in', async () => {
    const { store, billing } = setUpBilling();
    store.syncPurchases.mockResolvedValue(false);
    await expect(billing.restore()).rejects.toMatchObject({ reason: 'cancelled' });
  });
});

describe('subscribe', () => {
  it('reports and finishes a purchase that completes later', () => {
    const { store, billing, emitPurchase } = setUpBilling();
    const listener = jest.fn();
    billing.subscribe(listener);
    emitPurchase(createPurchase());
    expect(listener.mock.calls).toEqual([['txn-1']]);
    expect(store.finishPurchase).toHaveBeenCalledWith('txn-1');
  });

  it.each(REFUSED_PURCHASES)('does not report a purchase that is %s', (_name, overrides) => {
    const { billing, emitPurchase } = setUpBilling();
    const listener = jest.fn();
    billing.subscribe(listener);
    emitPurchase(createPurchase(overrides));
    expect(listener).not.toHaveBeenCalled();
  });

  it('removes the native listener on unsubscribe', () => {
    const { billing, removeListener } = setUpBilling();
    billing.subscribe(jest.fn())();
    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});

describe('without the native module', () => {
  beforeEach(() => jest.mocked(getStoreBillingModule).mockReturnValue(null));

  it.each(['getProduct', 'buy', 'restore', 'getOwnedTransactionIds'] as const)(
    '%s rejects as unavailable',
    async (method) => {
      await expect(createDeviceBilling()[method]()).rejects.toMatchObject({
        reason: 'unavailable',
      });
    },
  );

  it('subscribes and unsubscribes without an error', () => {
    expect(() => createDeviceBilling().subscribe(jest.fn())()).not.toThrow();
  });
});
