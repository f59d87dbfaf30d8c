import { type ReactElement, useState } from 'react';
import { getNightAccess } from '../../domain/access';
import { useAccessContext } from '../../hooks/useAccessContext';
import { usePdfExport } from '../../hooks/usePdfExport';
import type { Cycle } from '../../types/cycle';
import { Button, Notice } from '../common';

interface NightSheetShareButtonProps {
  cycle: Cycle;
  night: number;
}

/**
 * Renders nothing for a night that needs the purchase. It shows an error in place, because the
 * sheet around it would hide a toast.
 */
export function NightSheetShareButton({
  cycle,
  night,
}: NightSheetShareButtonProps): ReactElement | null {
  const { needsPurchase } = getNightAccess(cycle, night, useAccessContext());
  const [errorText, setErrorText] = useState<string | null>(null);
  const { progressText, exportNightSheet } = usePdfExport(setErrorText);
  if (needsPurchase) return null;

  function handlePress(): void {
    setErrorText(null);
    void exportNightSheet(cycle.year, night);
  }

  return (
    <>
      {errorText !== null && <Notice icon="alert-circle-outline" tone="error" text={errorText} />}
      <Button
        label="Als PDF teilen"
        icon="share-outline"
        busy={progressText !== null}
        onPress={handlePress}
      />
    </>
  );
}
