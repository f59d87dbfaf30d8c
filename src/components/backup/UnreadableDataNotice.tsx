import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUnreadableValues } from '../../hooks/useUnreadableValues';
import { Notice } from '../common';

export function UnreadableDataNotice(): ReactElement | null {
  const navigation = useNavigation();
  if (useUnreadableValues().length === 0) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="error"
      text="Ein Teil deiner Daten lässt sich nicht lesen. Die App hat nichts gelöscht, und du kannst weiterschreiben."
      action={{ label: 'Daten retten', onPress: () => navigation.navigate('Recovery') }}
    />
  );
}
