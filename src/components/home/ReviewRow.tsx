import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../common';

export function ReviewRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="reader-outline"
      label="Rückblick auf die Nächte"
      detail="Die Themen und deine Worte"
      onPress={() => navigation.navigate('Review')}
    />
  );
}
