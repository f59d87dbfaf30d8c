import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ListGroup, ListRow } from '../common';
import { NightSheet } from '../review/NightSheet';
import type { NightSectionProps } from './nightProps';

export function NightSheetRow({ cycle, night, access }: NightSectionProps): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const handlePress = (): void => {
    if (access.needsPurchase) navigation.navigate('Purchase', { feature: 'pdf' });
    else setIsOpen(true);
  };
  return (
    <>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          label="Nachtblatt"
          detail="Diese Nacht auf einer Seite"
          locked={access.needsPurchase}
          onPress={handlePress}
        />
      </ListGroup>
      {isOpen && <NightSheet cycle={cycle} night={night} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
