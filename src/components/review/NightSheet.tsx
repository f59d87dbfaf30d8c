import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getChapter } from '../../content/chapters';
import { getNightAccess } from '../../domain/access';
import { listAnsweredQuestions } from '../../domain/answers';
import { formatNight } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import { formatEvening } from '../../export/exportContent';
import { useAccessContext } from '../../hooks/useAccessContext';
import { radii } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { AppText, Moon, Notice, Sheet } from '../common';
import { NightSheetShareButton } from '../export/NightSheetShareButton';
import { AnswerList } from './AnswerList';
import { NightBanner } from './NightBanner';
import { NightCheckoffs } from './NightCheckoffs';
import { NightSentence } from './NightSentence';

interface NightSheetProps {
  cycle: Cycle;
  night: number;
  onDismiss: () => void;
}

/** One night on one page. Without the purchase, nights 2 to 12 show only image, date and answers. */
export function NightSheet({ cycle, night, onDismiss }: NightSheetProps): ReactElement {
  const navigation = useNavigation();
  const { needsPurchase } = getNightAccess(cycle, night, useAccessContext());
  const { monthName, moonPhase } = getNightFacts(cycle, night);
  const answers = listAnsweredQuestions(cycle, night);

  const handlePurchase = (): void => {
    onDismiss();
    navigation.navigate('Purchase', { feature: 'pdf' });
  };

  return (
    <Sheet title="Nachtblatt" onDismiss={onDismiss}>
      <NightBanner
        night={night}
        overline={`${formatNight(night)} · ${monthName.name}`}
        title={getChapter(night).theme}
        accessory={<Moon phase={moonPhase} size={24} />}
        style={styles.banner}
      />
      <AppText variant="caption" color="textSecondary" centered>
        {formatEvening(cycle, night)}
      </AppText>
      {needsPurchase ? (
        <Notice
          icon="lock-closed-outline"
          tone="accent"
          text="Die Nachtblätter 2 bis 12 gehören zur Freischaltung: jede Nacht auf einer Seite, zum Drucken und Aufbewahren."
          action={{ label: 'Freischalten', onPress: handlePurchase }}
        />
      ) : (
        <>
          <NightSentence night={night} />
          <NightCheckoffs cycle={cycle} night={night} />
          {answers.length === 0 && (
            <AppText variant="label" color="textSecondary" centered>
              Noch keine Antworten
            </AppText>
          )}
        </>
      )}
      <AnswerList answers={answers} />
      <NightSheetShareButton cycle={cycle} night={night} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card },
});
