import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { getSeasonEnd } from '../../domain/season';
import { isBlank } from '../../domain/text';
import { readThirteenthWish } from '../../domain/wishes';
import { useCycleActions } from '../../hooks/useCycles';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { AppText, AutosaveField, Card, CardCaption } from '../common';
import { Countdown } from '../home/Countdown';
import { OpenedWish } from './OpenedWish';
import { SlipStack } from './SlipStack';
import { WishesCard } from './WishesCard';

const SLIP_WIDTH = 190;

export function ThirteenthWishContent({ cycle }: { cycle: Cycle }): ReactElement {
  const actions = useCycleActions(cycle.year);
  const wish = readThirteenthWish(cycle);
  const isArchived = cycle.archivedAt !== null;

  if (cycle.wishes.status === 'draft') {
    return (
      <>
        <Card>
          <CardCaption icon="mail-open-outline" label="Nicht versiegelt" />
          <AppText centered>
            Einen dreizehnten Wunsch gibt es nur, wenn du vor der ersten Nacht dreizehn versiegelst.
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
        <View style={styles.slip}>
          <SlipStack width={SLIP_WIDTH} playsSealing={false} />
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
          <AppText variant="story">{isBlank(wish.note) ? 'Ohne Notiz' : wish.note}</AppText>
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
  slip: { alignItems: 'center', paddingVertical: spacing.xl },
});
