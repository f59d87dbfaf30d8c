import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isBlank } from '../../domain/text';
import { readThirteenthWish } from '../../domain/wishes';
import type { Cycle } from '../../types/cycle';
import { AppText, Button, Card, CardCaption } from '../common';

/** From 7 January: the invitation to open the thirteenth wish, and afterwards its text. */
export function ThirteenthWishCard({ cycle }: { cycle: Cycle }): ReactElement | null {
  const navigation = useNavigation();
  if (cycle.wishes.status !== 'sealed') return null;
  const wish = readThirteenthWish(cycle);
  const noteLabel = isBlank(wish?.note ?? '') ? 'Notiz schreiben' : 'Zu deiner Notiz';
  return (
    <Card>
      <CardCaption icon="sparkles-outline" label="Der dreizehnte Wunsch" />
      <AppText variant="heading" color="accent" centered numberOfLines={4}>
        {wish?.text ?? 'Einer ist bei dir geblieben.'}
      </AppText>
      <Button
        label={wish ? noteLabel : 'Dreizehnten Wunsch öffnen'}
        variant={wish ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('ThirteenthWish')}
      />
    </Card>
  );
}
