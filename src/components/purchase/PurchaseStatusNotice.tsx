import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { PurchaseRequest } from '../../hooks/usePurchaseRequest';
import { useSetting } from '../../hooks/useSettings';
import { Notice } from '../common';

const TIMEOUT_TEXTS = {
  buy: 'Der Store antwortet nicht. Hast du schon bezahlt, kommt dein Kauf von selbst an.',
  restore: 'Der Store antwortet nicht. Versuch es gleich noch einmal.',
};
const PENDING_TEXT =
  'Dein Kauf wartet auf die Bestätigung im Store. Danach kommt er von selbst an.';

/** Says that the store still owes a result: after a timeout, or for a pending purchase. */
export function PurchaseStatusNotice({
  timedOutKind,
}: Pick<PurchaseRequest, 'timedOutKind'>): ReactElement | null {
  const pendingText = useSetting('purchasePending') ? PENDING_TEXT : null;
  const text = timedOutKind ? TIMEOUT_TEXTS[timedOutKind] : pendingText;

  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return text === null ? null : <Notice icon="hourglass-outline" tone="accent" text={text} />;
}
