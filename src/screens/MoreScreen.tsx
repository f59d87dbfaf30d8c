import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, Screen } from '../components/common';
import { ReviewRow } from '../components/home/ReviewRow';
import { useSetting } from '../hooks/useSettings';

export function MoreScreen(): ReactElement {
  const { navigate } = useNavigation();
  const unlocked = useSetting('unlocked');
  return (
    <Screen title="Mehr" left={null}>
      <ListGroup title="Die Nächte">
        <ListRow
          icon="basket-outline"
          label="Vorbereitung"
          detail="Wünsche, Liste und Hauptnächte"
          onPress={() => navigate('Preparation')}
        />
        <ListRow
          icon="sparkles-outline"
          label="Der dreizehnte Wunsch"
          detail="Ab dem 7. Januar"
          onPress={() => navigate('ThirteenthWish')}
        />
        <ReviewRow />
      </ListGroup>
      <ListGroup title="Das Jahr">
        <ListRow
          icon="images-outline"
          label="Visionboard"
          detail="Wörter und Fotos für dein Jahr"
          onPress={() => navigate('Board')}
        />
        <ListRow
          icon="calendar-outline"
          label="Monatsseiten"
          detail="Jede Nacht in ihrem Monat"
          locked={!unlocked}
          onPress={() => navigate('Months')}
        />
        <ListRow
          icon="trail-sign-outline"
          label="Jahresrückblick"
          detail="Alle Monate und dein Übergang"
          locked={!unlocked}
          onPress={() => navigate('YearReview')}
        />
        <ListRow
          icon="archive-outline"
          label="Archiv"
          detail="Alle Jahre, als Text und PDF"
          onPress={() => navigate('Archive')}
        />
      </ListGroup>
      <ListGroup title="Die App">
        <ListRow
          icon="library-outline"
          label="Bibliothek"
          detail="Bräuche, Symbole und Quellen"
          onPress={() => navigate('Library')}
        />
        <ListRow
          icon="settings-outline"
          label="Einstellungen"
          onPress={() => navigate('Settings')}
        />
        <ListRow
          icon="information-circle-outline"
          label="Über die App"
          onPress={() => navigate('About')}
        />
      </ListGroup>
    </Screen>
  );
}
