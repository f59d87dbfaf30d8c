import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getFeaturedNight } from '../../domain/season';
import { getNextReleasableNight } from '../../domain/wishes';
import { useAccessContext } from '../../hooks/useAccessContext';
import type { Cycle } from '../../types/cycle';
import { AppText, Button, Card, CardCaption } from '../common';
import { describeNextStep, describeReleases, formatReleaseLabel } from './releaseTexts';
import { WishSlips } from './WishSlips';

/** The release count and the next wish step. */
export function SealedWishesCard({ cycle }: { cycle: Cycle }): ReactElement {
  const navigation = useNavigation();
  const context = useAccessContext();
  const night = getNextReleasableNight(cycle, context);
  const isNightFeatured = night === getFeaturedNight(cycle, context.now);
  const nextStep = describeNextStep(cycle, context);
  return (
    <Card>
      <CardCaption icon="mail-outline" label="Deine Wünsche" />
      <WishSlips wishes={cycle.wishes} />
      <AppText variant="label" color="textSecondary" centered>
        {describeReleases(cycle.wishes)}
        {nextStep !== null && `\n${nextStep}`}
      </AppText>
      {night !== null && (
        <Button
          label={isNightFeatured ? 'Wunsch loslassen' : formatReleaseLabel(night)}
          variant="secondary"
          onPress={() => navigation.navigate('Release', { night })}
        />
      )}
    </Card>
  );
}
