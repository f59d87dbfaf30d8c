import { useMemo } from 'react';
import { useServices, useStores } from '../contexts/AppContext';
import { createPurchaseActions, type PurchaseActions } from '../stores/purchaseActions';

export function usePurchaseActions(): PurchaseActions {
  const { billing } = useServices();
  const { settings } = useStores();
  return useMemo(() => createPurchaseActions(billing, settings), [billing, settings]);
}
