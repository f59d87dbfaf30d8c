import { type ReactElement, useState } from 'react';
import { Screen } from '../components/common';
import { EntryUnavailable } from '../components/journal/EntryUnavailable';
import { ZoomablePhoto } from '../components/photos/ZoomablePhoto';
import { ThemeProvider } from '../contexts/ThemeContext';
import { getItem } from '../domain/arrays';
import { useLinkedEntry } from '../hooks/useLinkedEntry';
import { useRouteParams } from '../hooks/useRouteParams';

export function EntryPhotoScreen(): ReactElement {
  const { id, date, photoId } = useRouteParams<'EntryPhoto'>();
  const entry = useLinkedEntry(id, date);
  const [shownId, setShownId] = useState(photoId);
  if (typeof entry === 'string') return <EntryUnavailable reason={entry} />;

  const { photos } = entry;
  const index = photos.findIndex((photo) => photo.id === shownId);
  if (index === -1) return <EntryUnavailable reason="missing" />;

  const handleStep = (step: number): void =>
    setShownId(getItem(photos, (index + step + photos.length) % photos.length).id);
  return (
    <ThemeProvider scheme="dark">
      <Screen title={`Foto ${index + 1} von ${photos.length}`} left="close" scrollable={false}>
        <ZoomablePhoto
          key={shownId}
          photo={getItem(photos, index)}
          onStep={photos.length > 1 ? handleStep : undefined}
        />
      </Screen>
    </ThemeProvider>
  );
}
