import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../common';

export function ReviewRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="reader-outline"
      label="Rückblick auf die Nächte"
      detail="Zwölf Themen und deine Worte dazu"
      onPress={() => navigation.navigate('Review')}
    />
  );
}
