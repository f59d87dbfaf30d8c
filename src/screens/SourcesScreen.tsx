import type { ReactElement } from 'react';
import { CreditRow } from '../components/about/CreditRow';
import { AppText, ListGroup, Screen } from '../components/common';
import { SOURCES } from '../content/sources';
import { formatSource } from '../domain/format';

export function SourcesScreen(): ReactElement {
  const sources = Object.values(SOURCES).sort((first, second) =>
    first.author.localeCompare(second.author, 'de'),
  );
  return (
    <Screen title="Quellen">
      <AppText color="textSecondary">
        Worauf sich ein einzelner Brauch oder eine Sage stützt, steht immer direkt darunter.
      </AppText>
      <ListGroup>
        {sources.map((source) => (
          <CreditRow
            key={formatSource(source)}
            name={source.author}
            detail={formatSource({ ...source, author: '' })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
