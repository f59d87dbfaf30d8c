import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardFace } from '../components/cards/CardFace';
import { CardThoughts } from '../components/cards/CardThoughts';
import { IconButton, Screen } from '../components/common';
import { CARDS, getCard } from '../content/cards';
import { getAdjacentCardId } from '../domain/cardDeck';
import { useRouteParams } from '../hooks/useRouteParams';
import { useWritingDate } from '../hooks/useWritingDate';
import type { RootStackParamList } from '../navigation/types';
import { sizes } from '../theme';

export function CardScreen(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { cardId } = useRouteParams<'Card'>();
  const { date, setIsWriting } = useWritingDate();

  const showAdjacentCard = (offset: 1 | -1): void => {
    setIsWriting(false);
    navigation.setParams({ cardId: getAdjacentCardId(cardId, offset) });
  };

  return (
    <Screen title={`${cardId} von ${CARDS.length}`}>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          color="textSecondary"
          label="Vorige Karte"
          onPress={() => showAdjacentCard(-1)}
        />
        <CardFace card={getCard(cardId)} />
        <IconButton
          icon="chevron-forward"
          color="textSecondary"
          label="Nächste Karte"
          onPress={() => showAdjacentCard(1)}
        />
      </View>
      <CardThoughts
        key={`${cardId} ${date}`}
        cardId={cardId}
        date={date}
        onWritingChange={setIsWriting}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -sizes.screenMargin,
  },
});
