import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ILLUSTRATIONS } from '../../content/images';
import { useJournalFeed } from '../../hooks/useJournalFeed';
import type { EntryType } from '../../types/journal';
import { EmptyState, LoadingState, ScrollContent } from '../common';
import { AddEntryButton } from './AddEntryButton';
import { EntryList } from './EntryList';

const EMPTY_TEXTS: Record<EntryType | 'all', { title: string; text: string }> = {
  all: {
    title: 'Hier beginnt dein Journal',
    text: 'Halte Gedanken, Träume und Begegnungen fest. Ein Satz genügt für den Anfang.',
  },
  thought: { title: 'Noch kein Gedanke', text: 'Schreib auf, was dir durch den Kopf geht.' },
  dream: {
    title: 'Noch kein Traum',
    text: 'Gleich nach dem Aufwachen reichen ein paar Stichworte.',
  },
  encounter: { title: 'Noch keine Begegnung', text: 'Halte fest, wer dir begegnet ist.' },
  observation: {
    title: 'Noch keine Beobachtung',
    text: 'Notiere, was dir aufgefallen ist, auch das Kleine.',
  },
};

/** The entries of `type`, or all for null, from newest to oldest. */
export function JournalFeedView({ type }: { type: EntryType | null }): ReactElement {
  const navigation = useNavigation();
  const { items, isLoading, loadNextPage } = useJournalFeed(type);
  const handleAdd = (): void => navigation.navigate('NewEntry', type ? { type } : undefined);

  if (items.length === 0 && !isLoading) {
    return (
      <ScrollContent>
        <EmptyState
          illustration={ILLUSTRATIONS.journal}
          {...EMPTY_TEXTS[type ?? 'all']}
          action={{ label: 'Neuer Eintrag', onPress: handleAdd }}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      {items.length === 0 ? (
        <LoadingState />
      ) : (
        <EntryList
          data={items}
          onEndReached={loadNextPage}
          ListFooterComponent={isLoading ? <LoadingState /> : null}
        />
      )}
      <AddEntryButton onPress={handleAdd} />
    </>
  );
}
