import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PurchaseRequest } from '../../hooks/usePurchaseRequest';
import { useSetting } from '../../hooks/useSettings';
import { Notice } from '../common';

interface PurchaseStatusNoticeProps extends Pick<PurchaseRequest, 'timedOutKind'> {
  maxFontSizeMultiplier?: number;
}

const TIMEOUT_TEXTS = {
  buy: 'Der Store antwortet nicht. Hast du schon bezahlt, wird alles automatisch freigeschaltet.',
  restore: 'Der Store antwortet nicht. Versuch es noch einmal.',
};
const PENDING_TEXT =
  'Dein Kauf wartet auf die Bestätigung im Store. Danach wird alles automatisch freigeschaltet.';

/** Shown while a result is outstanding: after a timeout, or for a pending purchase. */
export function PurchaseStatusNotice({
  timedOutKind,
  maxFontSizeMultiplier,
}: PurchaseStatusNoticeProps): ReactElement | null {
  const pendingText = useSetting('purchasePending') ? PENDING_TEXT : null;
  const text = timedOutKind ? TIMEOUT_TEXTS[timedOutKind] : pendingText;
  useAnnouncement(text);

  if (text === null) return null;
  return (
    <Notice
      icon="hourglass-outline"
      tone="accent"
      text={text}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
    />
  );
}
