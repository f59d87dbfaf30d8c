import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { getSeasonEnd } from '../../domain/season';
import { isBlank } from '../../domain/text';
import { isSealingOpen, readThirteenthWish } from '../../domain/wishes';
import { useCycleActions } from '../../hooks/useCycles';
import { useNow } from '../../hooks/useNow';
import { shadows, spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { AppText, AutosaveField, Card, CardCaption } from '../common';
import { Countdown } from '../home/Countdown';
import { Slip } from '../release/Slip';
import { OpenedWish } from './OpenedWish';
import { WishesCard } from './WishesCard';

const SLIP_WIDTH = 190;

export function ThirteenthWishContent({ cycle }: { cycle: Cycle }): ReactElement {
  const actions = useCycleActions(cycle.year);
  const now = useNow();
  const wish = readThirteenthWish(cycle);
  const isArchived = cycle.archivedAt !== null;

  if (cycle.wishes.status === 'draft') {
    return (
      <>
        <Card>
          <CardCaption icon="mail-open-outline" label="Nicht versiegelt" />
          <AppText centered>
            {isSealingOpen(cycle, now)
              ? 'Schreib dreizehn Wünsche auf und versiegle sie. Einen davon öffnest du am 7. Januar.'
              : 'In diesen Rauhnächten ist kein Wunsch versiegelt. Hast du Zettel geschrieben, ist der übrige dein dreizehnter.'}
          </AppText>
        </Card>
        {!isArchived && <WishesCard cycle={cycle} />}
      </>
    );
  }
  if (!wish) {
    return (
      <Card>
        <CardCaption icon="hourglass-outline" label="Versiegelt bis zum 7. Januar" />
        <Countdown target={getSeasonEnd(cycle.year)} />
        <View accessible role="img" aria-label="Ein versiegelter Zettel" style={styles.slip}>
          <Slip width={SLIP_WIDTH} />
        </View>
        <AppText color="textSecondary" centered>
          Welcher Wunsch bleibt, steht seit dem Versiegeln fest. Um ihn kümmerst du dich selbst.
        </AppText>
      </Card>
    );
  }
  return (
    <>
      <OpenedWish text={wish.text} />
      <Card>
        <CardCaption icon="footsteps-outline" label="Dieser Wunsch liegt in deiner Hand" />
        {isArchived ? (
          <AppText variant="story">{isBlank(wish.note) ? 'Hier steht nichts.' : wish.note}</AppText>
        ) : (
          <AutosaveField
            label="Deine Notiz"
            placeholder="Was wäre ein erster kleiner Schritt?"
            savedText={wish.note}
            onSave={(text) => void actions.setThirteenthNote(text)}
            maxCharacters={MAX_TEXT_LENGTH}
            minLines={4}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  slip: {
    alignSelf: 'center',
    marginVertical: spacing.md,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-3deg' }],
  },
});
