import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getChapter } from '../../content/chapters';
import { type IconName, ListGroup, ListRow } from '../common';

export function LockedChapterCard({ night }: { night: number }): ReactElement {
  const navigation = useNavigation();
  const { ritual, theme } = getChapter(night);
  const sections: { icon: IconName; label: string; detail: string }[] = [
    {
      icon: 'flame-outline',
      label: 'Ritual',
      detail: `${ritual.durationMinutes} Minuten für dich`,
    },
    { icon: 'sunny-outline', label: 'Tagesaufgabe', detail: 'Ein kleiner Schritt am Tag danach' },
    {
      icon: 'create-outline',
      label: 'Fragen',
      detail: `Zum Thema „${theme}“`,
    },
  ];
  return (
    <ListGroup
      title="Mit der Freischaltung"
      footnote="Deinen Wunsch loslassen und die Nacht abschließen kannst du auch ohne Kauf."
    >
      {sections.map((section) => (
        <ListRow
          key={section.label}
          {...section}
          locked
          onPress={() => navigation.navigate('Purchase', { feature: 'nights' })}
        />
      ))}
    </ListGroup>
  );
}
