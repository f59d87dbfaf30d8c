import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { BackupSummaryCard } from '../components/backup/BackupSummaryCard';
import { formatLastBackup } from '../components/backup/backupTexts';
import { CreationOutcomeNotice } from '../components/backup/CreationOutcomeNotice';
import { PageIntro } from '../components/backup/PageIntro';
import { TaskProgress } from '../components/backup/TaskProgress';
import { UnreadableDataNotice } from '../components/backup/UnreadableDataNotice';
import {
  AppText,
  Button,
  ListGroup,
  ListRow,
  LoadingState,
  Notice,
  Screen,
  type ScrollContentRef,
} from '../components/common';
import { ILLUSTRATIONS } from '../content/images';
import { listYears } from '../domain/backupData';
import { formatCount } from '../domain/text';
import { useBackupCreation } from '../hooks/useBackupCreation';
import { useBackupData } from '../hooks/useBackupData';
import { useSetting } from '../hooks/useSettings';
import { spacing } from '../theme';

export function BackupScreen(): ReactElement {
  const data = useBackupData();
  const years = useMemo(() => (data ? listYears(data) : []), [data]);
  const { percent, outcome, sharedYears, create, cancel } = useBackupCreation(years);
  const lastBackupAt = useSetting('lastBackupAt');
  const scrollRef = useRef<ScrollContentRef>(null);
  const isRunning = percent !== null;
  const sharedYearCount = new Set(sharedYears).size;
  const statusText =
    sharedYears && sharedYearCount < years.length
      ? `${sharedYearCount} von ${formatCount(years.length, 'Jahr', 'Jahren')} gesichert`
      : formatLastBackup(lastBackupAt);

  useEffect(() => scrollRef.current?.scrollTo({ y: 0 }), [outcome, sharedYears]);

  return (
    <Screen
      title="Sicherung"
      scrollRef={scrollRef}
      footer={
        isRunning ? (
          <TaskProgress label="Sicherung wird erstellt" percent={percent} onCancel={cancel} />
        ) : (
          <>
            <AppText variant="caption" color="textSecondary" centered style={styles.lastBackup}>
              {statusText}
            </AppText>
            {!sharedYears && (
              <Button
                label="Sicherung erstellen"
                icon="share-outline"
                disabled={!data}
                onPress={() => create()}
              />
            )}
          </>
        )
      }
    >
      <PageIntro
        illustration={ILLUSTRATIONS.archive}
        title={sharedYears ? 'Eine Datei für jedes Jahr' : 'Alles in einer Datei'}
        text={
          sharedYears
            ? 'Deine Daten sind zu groß für eine einzige Datei. Sichere die Jahre nacheinander.'
            : 'Wünsche, Nächte, Journal und Fotos. Bewahre die Datei außerhalb deines Telefons auf.'
        }
      />
      {outcome && <CreationOutcomeNotice outcome={outcome} />}
      {/* The outcome of a shared backup already names the unreadable values. */}
      {outcome?.status !== 'shared' && <UnreadableDataNotice />}
      {sharedYears && (
        <ListGroup>
          {years.map((year) => (
            <ListRow
              key={year}
              icon={sharedYears.includes(year) ? 'checkmark' : 'share-outline'}
              label={`Jahr ${year} sichern`}
              detail={sharedYears.includes(year) ? 'Erstellt' : 'Noch nicht erstellt'}
              disabled={isRunning}
              onPress={() => create(year)}
            />
          ))}
        </ListGroup>
      )}
      {data ? <BackupSummaryCard caption="Das wird gesichert" data={data} /> : <LoadingState />}
      <Notice
        icon="eye-outline"
        tone="accent"
        text="Die Datei ist nicht verschlüsselt. Wer sie hat, kann deine Einträge lesen. Versiegelte Wünsche stehen darin nicht im Klartext."
      />
      <AppText variant="caption" color="textSecondary" centered>
        Dein Kauf ist nicht Teil der Sicherung. Du holst ihn mit „Kauf wiederherstellen“ zurück.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lastBackup: { marginBottom: spacing.xs },
});
