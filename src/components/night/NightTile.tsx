import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNightImages } from '../../content/images';
import { MOON_PHASE_LABELS } from '../../content/labels';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext';
import { getNightAccess } from '../../domain/access';
import { toDateString } from '../../domain/calendar';
import { formatDay, formatNight, formatShortDay } from '../../domain/format';
import { getNightEntry } from '../../domain/nightEntries';
import { getNightFacts } from '../../domain/nightFacts';
import { getCycleState, getFeaturedNight } from '../../domain/season';
import { useAccessContext } from '../../hooks/useAccessContext';
import { useOpeningLabel } from '../../hooks/useOpeningLabel';
import { darkColors, fixedColors, radii, spacing, textVariants } from '../../theme';
import type { Cycle, NightEntry } from '../../types/cycle';
import { AppText, Icon, Moon, Touchable } from '../common';

interface NightTileProps {
  cycle: Cycle;
  night: number;
  /** In points. The height follows. */
  width: number;
  onPress: () => void;
}

const HEIGHT_RATIO = 4 / 3;
/** The tile width that the longest title and the longest badge need per point of font size. */
const WIDTH_PER_FONT_POINT = { title: 7.4, badge: 9.4 };
const MAX_FONT_SCALE = 1.4;

function describeProgress(entry: NightEntry, openingLabel: string | undefined): string {
  if (entry.closedAt !== null) return entry.closedLate ? 'nachgeholt' : 'abgeschlossen';
  return openingLabel ?? 'offen';
}

export function NightTile({ cycle, night, width, onPress }: NightTileProps): ReactElement {
  const { colors } = useTheme();
  const context = useAccessContext();
  const { date, monthName, moonPhase, mainNight } = getNightFacts(cycle, night);
  const { isOpen, needsPurchase } = getNightAccess(cycle, night, context);
  const openingLabel = useOpeningLabel(cycle, night);
  const entry = getNightEntry(cycle, night);
  const isToday = date === toDateString(context.now);
  const isFeatured =
    getFeaturedNight(cycle, context.now) === night &&
    (isToday || getCycleState(cycle, context.now) === 'active');
  const titleSize = Math.min(textVariants.tileTitle.fontSize, width / WIDTH_PER_FONT_POINT.title);
  const badgeSize = Math.min(textVariants.tiny.fontSize, width / WIDTH_PER_FONT_POINT.badge);
  const label = [
    formatNight(night),
    monthName.oldName,
    formatDay(date),
    mainNight?.name,
    MOON_PHASE_LABELS[moonPhase],
    describeProgress(entry, openingLabel),
    needsPurchase && 'Ritual und Fragen nicht freigeschaltet',
  ];

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, { width, minHeight: width * HEIGHT_RATIO }]}
    >
      <ThemeProvider scheme="dark">
        <Image source={getNightImages(night).tile} style={styles.image} alt="" />
        <LinearGradient
          colors={[fixedColors.scrimClear, fixedColors.scrim]}
          locations={[0, 0.45]}
          style={styles.scrim}
        />
        {isFeatured && <View style={[styles.ring, { borderColor: colors.accent }]} />}
        <View style={styles.row}>
          <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.grow}>
            {night}
          </AppText>
          {needsPurchase && <Icon name="lock-closed" size={12} color="accent" />}
          <Moon phase={moonPhase} size={14} />
        </View>
        <View style={styles.grow}>
          {mainNight && (
            <View style={styles.badge}>
              <AppText
                variant="tiny"
                color="onPrimary"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={{ fontSize: badgeSize }}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {mainNight.name}
              </AppText>
            </View>
          )}
        </View>
        <AppText
          variant="tileTitle"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ fontSize: titleSize }}
        >
          {monthName.oldName}
        </AppText>
        <View style={styles.row}>
          <AppText variant="small" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.grow}>
            {isToday ? 'Heute' : formatShortDay(date)}
          </AppText>
          {entry.closedAt !== null && <Icon name="checkmark-circle" size={15} color="primary" />}
          {!isOpen && <Icon name="time-outline" size={15} />}
        </View>
      </ThemeProvider>
    </Touchable>
  );
}

const RING_OFFSET = 4;

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: darkColors.surface,
  },
  image: { position: 'absolute', inset: 0, borderRadius: radii.button },
  // On a small tile the title reaches into the motif.
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 60,
    borderRadius: radii.button,
  },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderRadius: radii.button + RING_OFFSET,
    borderWidth: 2,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  grow: { flexGrow: 1 },
  badge: {
    alignSelf: 'flex-start',
    marginHorizontal: -spacing.xs - 1,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: darkColors.accent,
  },
});
