import { usePurchaseUpdates } from '../../hooks/usePurchaseUpdates';
import { useReminderReconciliation } from '../../hooks/useReminderReconciliation';
import { useReminderTaps } from '../../hooks/useReminderTaps';
import { useStoreLifecycle } from '../../hooks/useStoreLifecycle';
import { useTemporaryFileCleanup } from '../../hooks/useTemporaryFileCleanup';
import { useWidgetUpdates } from '../../hooks/useWidgetUpdates';

/** Runs what belongs to no screen. It renders nothing, so its updates re-render nothing else. */
export function AppEffects(): null {
  useStoreLifecycle();
  usePurchaseUpdates();
  useReminderReconciliation();
  useReminderTaps();
  useWidgetUpdates();
  useTemporaryFileCleanup();
  return null;
}
