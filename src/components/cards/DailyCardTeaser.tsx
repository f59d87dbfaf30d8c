import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_BACK, CARD_IMAGES } from '../../content/images';
import { toDateString } from '../../domain/calendar';
import { useDailyCard } from '../../hooks/useDailyCard';
import { useNow } from '../../hooks/useNow';
import { radii, spacing } from '../../theme';
import { AppText, Card, Icon, Touchable } from '../common';

/** Leads to the daily card, and shows its question only once it is turned. */
export function DailyCardTeaser(): ReactElement {
  const navigation = useNavigation();
  const { card } = useDailyCard(toDateString(useNow()));
  const text = card?.question ?? 'Eine Frage liegt für dich bereit.';
  return (
    <Touchable
      label={`Tageskarte: ${text}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Cards' })}
    >
      <Card style={styles.card}>
        <Image
          source={card ? CARD_IMAGES[card.themeId].thumbnail : CARD_BACK}
          style={styles.thumbnail}
          alt=""
        />
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary">
            Tageskarte
          </AppText>
          <AppText variant="story">{text}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: 50, height: 70, marginRight: spacing.xs, borderRadius: radii.input },
  texts: { flex: 1 },
});
