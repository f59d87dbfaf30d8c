import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { BackupSummaryCard } from '../components/backup/BackupSummaryCard';
import {
  formatBackupDate,
  formatIncompleteness,
  RESTORE_FAILURE_TEXTS,
} from '../components/backup/backupTexts';
import { MergeRules } from '../components/backup/MergeRules';
import { PageIntro } from '../components/backup/PageIntro';
import { RestoreEffectNotices } from '../components/backup/RestoreEffectNotices';
import { TaskProgress } from '../components/backup/TaskProgress';
import { Button, Notice, Screen, type ScrollContentRef } from '../components/common';
import { ILLUSTRATIONS } from '../content/images';
import { countMissingPhotos } from '../export/backup/format';
import type { Backup } from '../export/backup/readBackup';
import { useRestore } from '../hooks/useRestore';

function getIntro(backup: Backup | null, isRestored: boolean): { title: string; text: string } {
  if (!backup) {
    return {
      title: 'Hol deine Nächte zurück',
      text: 'Wähle die ZIP-Datei deiner Sicherung. Du siehst zuerst, was sie enthält.',
    };
  }
  const { createdAt, year } = backup.manifest;
  const yearText = year === null ? '' : ` Sie enthält nur das Jahr ${year}.`;
  return {
    title: isRestored ? 'Die Sicherung ist eingespielt' : 'Die Sicherung ist geprüft',
    text: `Erstellt am ${formatBackupDate(createdAt)}.${yearText}`,
  };
}

export function RestoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { percent, backup, failure, result, pickBackup, restore, cancel } = useRestore();
  const isRestored = result !== null;
  const incompleteness = backup && formatIncompleteness(backup.manifest);
  const scrollRef = useRef<ScrollContentRef>(null);

  useEffect(() => scrollRef.current?.scrollTo({ y: 0 }), [backup, failure, isRestored]);

  function renderFooter(): ReactElement {
    if (percent !== null) {
      const label = backup ? 'Sicherung wird eingespielt' : 'Sicherung wird geprüft';
      return <TaskProgress label={label} percent={percent} onCancel={cancel} />;
    }
    if (!backup) {
      return <Button label="Datei wählen" icon="folder-open-outline" onPress={pickBackup} />;
    }
    return (
      <>
        {isRestored ? (
          <Button label="Fertig" onPress={() => navigation.goBack()} />
        ) : (
          <Button label="Jetzt einspielen" onPress={() => restore(backup)} />
        )}
        <Button label="Andere Datei wählen" variant="plain" onPress={pickBackup} />
      </>
    );
  }

  return (
    <Screen title="Sicherung einspielen" scrollRef={scrollRef} footer={renderFooter()}>
      <PageIntro illustration={ILLUSTRATIONS.archive} {...getIntro(backup, isRestored)} />
      {failure && (
        <Notice
          icon="alert-circle-outline"
          tone={failure === 'cancelled' ? 'primary' : 'error'}
          text={`${RESTORE_FAILURE_TEXTS[failure]} Deine Daten sind unverändert.`}
        />
      )}
      {incompleteness && <Notice icon="alert-circle-outline" tone="accent" text={incompleteness} />}
      {backup && !isRestored && <RestoreEffectNotices data={backup.data} />}
      {isRestored && result.conflictCount > 0 && (
        <Notice
          icon="copy-outline"
          text="Frühere Fassungen deiner Texte findest du im Journal. Such nach „frühere Fassung“."
        />
      )}
      {backup && (
        <BackupSummaryCard
          caption="Das ist enthalten"
          data={backup.data}
          missingPhotoCount={countMissingPhotos(backup.manifest)}
        />
      )}
      {!isRestored && <MergeRules />}
    </Screen>
  );
}
