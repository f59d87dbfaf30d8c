import { useRef, useState } from 'react';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { BILLING_TIMEOUT_MS } from '../constants/billing';
import { useStores } from '../contexts/AppContext';
import type { PurchaseOutcome } from '../stores/purchaseActions';
import { usePurchaseActions } from './usePurchaseActions';

type PurchaseRequestKind = 'buy' | 'restore';

export interface PurchaseRequest {
  runningKind: PurchaseRequestKind | null;
  /** The request that exceeded `BILLING_TIMEOUT_MS` and has no result yet. */
  timedOutKind: PurchaseRequestKind | null;
  /** Ignored while another request is running. */
  startRequest(kind: PurchaseRequestKind): void;
}

type OutcomeToasts = Partial<Record<PurchaseOutcome, ToastShowParams>>;

const OUTCOME_TOASTS: Record<PurchaseRequestKind, OutcomeToasts> = {
  buy: {
    // Says nothing about a charge: on Android, a payment in a banking app can outlive the dialog.
    cancelled: { type: 'info', text1: 'Kauf abgebrochen.' },
    unavailable: {
      type: 'error',
      text1: 'Der Kauf hat nicht geklappt. Prüfe deine Verbindung und versuch es noch einmal.',
    },
  },
  restore: {
    cancelled: { type: 'info', text1: 'Wiederherstellen abgebrochen. Alles bleibt, wie es ist.' },
    notOwned: {
      type: 'info',
      text1: 'Der Store kennt keinen Kauf. Bist du dort mit demselben Konto angemeldet?',
    },
    unavailable: {
      type: 'error',
      text1: 'Der Store ist nicht erreichbar. Prüfe deine Verbindung und versuch es noch einmal.',
    },
  },
};

/** Replaces the unlock's own toast, which does not appear when the app is unlocked already. */
const ALREADY_UNLOCKED_TOAST = { type: 'success', text1: 'Der Store hat deinen Kauf bestätigt.' };

/** Runs one store request at a time. A timeout frees the controls; the request itself goes on. */
export function usePurchaseRequest(): PurchaseRequest {
  const actions = usePurchaseActions();
  const { settings } = useStores();
  const [status, setStatus] = useState<{ kind: PurchaseRequestKind; isTimedOut: boolean } | null>(
    null,
  );
  // A ref, because the second tap of a double tap can arrive before the next render.
  const latestRequest = useRef<{ isRunning: boolean }>(null);

  async function runRequest(kind: PurchaseRequestKind): Promise<void> {
    if (latestRequest.current?.isRunning) return;
    const request = { isRunning: true };
    latestRequest.current = request;
    const wasUnlocked = settings.getState().settings.unlocked;
    setStatus({ kind, isTimedOut: false });
    const timer = setTimeout(() => {
      request.isRunning = false;
      setStatus({ kind, isTimedOut: true });
    }, BILLING_TIMEOUT_MS);

    const outcome = await actions[kind]();
    clearTimeout(timer);
    if (latestRequest.current !== request) return;
    request.isRunning = false;
    setStatus(null);
    const toast =
      outcome === 'owned' && wasUnlocked ? ALREADY_UNLOCKED_TOAST : OUTCOME_TOASTS[kind][outcome];
    if (toast) Toast.show(toast);
  }

  return {
    runningKind: status && !status.isTimedOut ? status.kind : null,
    timedOutKind: status?.isTimedOut ? status.kind : null,
    startRequest: (kind) => void runRequest(kind),
  };
}
