import type { StoreApi } from 'zustand/vanilla';
import type { Billing } from '../services/billing';
import { BillingError, type BillingErrorReason } from '../services/billingError';
import type { SettingsState } from './settingsStore';

export type PurchaseOutcome = 'owned' | 'notOwned' | BillingErrorReason;

/** No action rejects, and none removes an unlock. Each stores its result however late it arrives. */
export interface PurchaseActions {
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  /** Picks up a purchase that completed while the app was not running, without a sign-in prompt. */
  refreshOwnership(): Promise<PurchaseOutcome>;
  unlock(txnId: string): void;
}

function getErrorReason(error: unknown): BillingErrorReason {
  return error instanceof BillingError ? error.reason : 'unavailable';
}

export function createPurchaseActions(
  billing: Billing,
  settingsStore: StoreApi<SettingsState>,
): PurchaseActions {
  const { updateSettings } = settingsStore.getState();
  const isUnlocked = (): boolean => settingsStore.getState().settings.unlocked;

  function unlock(txnId: string): void {
    if (isUnlocked()) return;
    updateSettings({ unlocked: true, unlockTxnId: txnId, purchasePending: false });
  }

  function acceptTransactionIds([txnId]: string[]): PurchaseOutcome {
    if (txnId === undefined) return 'notOwned';
    unlock(txnId);
    return 'owned';
  }

  async function buy(): Promise<PurchaseOutcome> {
    const outcome = await billing
      .buy()
      .then(({ txnId }) => acceptTransactionIds([txnId]), getErrorReason);
    // The stores do not report a declined approval, so only a new attempt ends the pending state.
    if (!isUnlocked() && outcome !== 'unavailable') {
      updateSettings({ purchasePending: outcome === 'pending' });
    }
    return outcome;
  }

  return {
    buy,
    restore: () => billing.restore().then(acceptTransactionIds, getErrorReason),
    refreshOwnership: () =>
      billing.getOwnedTransactionIds().then(acceptTransactionIds, getErrorReason),
    unlock,
  };
}
