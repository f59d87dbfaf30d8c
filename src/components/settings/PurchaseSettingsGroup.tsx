import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { usePurchaseRequest } from '../../hooks/usePurchaseRequest';
import { useSetting } from '../../hooks/useSettings';
import { ListGroup, ListRow } from '../common';
import { PurchaseStatusNotice } from '../purchase/PurchaseStatusNotice';

export function PurchaseSettingsGroup(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isUnlocked = useSetting('unlocked');
  const { runningKind, timedOutKind, startRequest } = usePurchaseRequest();
  const isRestoring = runningKind === 'restore';
  return (
    <>
      <ListGroup title="Freischaltung">
        <ListRow
          icon={isUnlocked ? 'checkmark-circle-outline' : 'key-outline'}
          label={isUnlocked ? 'Alles freigeschaltet' : 'Alles freischalten'}
          detail={isUnlocked ? 'Dein Kauf gilt für jedes Jahr' : 'Einmal kaufen, kein Abo'}
          onPress={() => navigation.navigate('Purchase')}
        />
        <ListRow
          icon="refresh-outline"
          label="Kauf wiederherstellen"
          detail={isRestoring ? 'Der Store wird gefragt …' : 'Etwa auf einem neuen Telefon'}
          disabled={isRestoring}
          accessory={isRestoring && <ActivityIndicator color={colors.primary} aria-hidden />}
          onPress={() => startRequest('restore')}
        />
      </ListGroup>
      <PurchaseStatusNotice timedOutKind={timedOutKind} />
    </>
  );
}
