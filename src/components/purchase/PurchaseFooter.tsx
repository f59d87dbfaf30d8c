import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProductPrice } from '../../hooks/useProductPrice';
import { usePurchaseRequest } from '../../hooks/usePurchaseRequest';
import { spacing } from '../../theme';
import { Button, Notice } from '../common';
import { PurchaseStatusNotice } from './PurchaseStatusNotice';

/** The footer does not scroll, so larger text would push its buttons off a small screen. */
const MAX_NOTICE_FONT_SCALE = 1.3;

export function PurchaseFooter(): ReactElement {
  const { price, reloadPrice } = useProductPrice();
  const { runningKind, timedOutKind, startRequest } = usePurchaseRequest();
  const isPriceUnavailable = price.status === 'unavailable';

  function getBuyLabel(localizedPrice: string): string {
    if (runningKind === 'buy') return 'Der Store wird gefragt …';
    if (timedOutKind === 'buy') return 'Noch einmal versuchen';
    return `Für ${localizedPrice} freischalten`;
  }

  return (
    <View style={styles.footer}>
      {isPriceUnavailable && timedOutKind === null ? (
        <Notice
          icon="cloud-offline-outline"
          tone="error"
          text="Der Store nennt gerade keinen Preis. Prüfe deine Verbindung."
          maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}
        />
      ) : (
        <PurchaseStatusNotice
          timedOutKind={timedOutKind}
          maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}
        />
      )}
      <View>
        {price.status === 'ready' ? (
          <Button
            label={getBuyLabel(price.localizedPrice)}
            busy={runningKind === 'buy'}
            disabled={runningKind === 'restore'}
            onPress={() => startRequest('buy')}
          />
        ) : (
          <Button
            label={isPriceUnavailable ? 'Preis noch einmal laden' : 'Preis wird geladen …'}
            busy={!isPriceUnavailable}
            onPress={reloadPrice}
          />
        )}
        <Button
          label="Kauf wiederherstellen"
          variant="plain"
          busy={runningKind === 'restore'}
          disabled={runningKind === 'buy'}
          onPress={() => startRequest('restore')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, marginBottom: -spacing.md },
});
