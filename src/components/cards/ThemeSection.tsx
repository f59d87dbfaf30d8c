import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_IMAGES } from '../../content/images';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext';
import { type CardSection, getCardThemeName } from '../../domain/cardDeck';
import { fixedColors, radii, spacing } from '../../theme';
import { AppText, Card, Icon, Touchable } from '../common';

interface ThemeSectionProps {
  section: CardSection;
  answeredIds: ReadonlySet<number>;
}

/** The part of a card's image that holds its motif. */
const BANNER_POSITION = { top: '84%', left: '50%' };

export function ThemeSection({ section, answeredIds }: ThemeSectionProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Card style={styles.section}>
      <View style={styles.banner}>
        <Image
          source={CARD_IMAGES[section.themeId].full}
          contentPosition={BANNER_POSITION}
          style={StyleSheet.absoluteFill}
          alt=""
        />
        <LinearGradient colors={[fixedColors.scrimClear, fixedColors.scrim]} style={styles.titles}>
          <ThemeProvider scheme="dark">
            <AppText variant="quote" role="heading">
              {getCardThemeName(section.themeId)}
            </AppText>
            <AppText variant="caption">
              {section.answeredCount} von {section.totalCount} beantwortet
            </AppText>
          </ThemeProvider>
        </LinearGradient>
      </View>
      {section.cards.map(({ id, question }, index) => {
        const isAnswered = answeredIds.has(id);
        return (
          <Touchable
            key={id}
            label={`Karte ${id}${isAnswered ? ', beantwortet' : ''}: ${question}`}
            onPress={() => navigation.navigate('Card', { cardId: id })}
            style={[styles.row, index > 0 && [styles.divider, { borderColor: colors.border }]]}
          >
            <AppText variant="label" color="textSecondary" centered style={styles.number}>
              {id}
            </AppText>
            <AppText style={styles.question}>{question}</AppText>
            <Icon
              name={isAnswered ? 'checkmark-circle' : 'chevron-forward'}
              color={isAnswered ? 'primary' : 'outline'}
            />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: 0, padding: 0 },
  banner: {
    minHeight: 168,
    justifyContent: 'flex-end',
    margin: -1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
  number: { minWidth: 18 },
  question: { flex: 1 },
});
