import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChapter } from '../../content/chapters';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText, Card, CardCaption, NumberedList, OriginTag } from '../common';
import { CheckoffRow } from './CheckoffRow';
import type { NightSectionProps } from './nightProps';

export function RitualCard(props: NightSectionProps): ReactElement {
  const { colors } = useTheme();
  const { ritual } = getChapter(props.night);
  return (
    <Card>
      <CardCaption
        icon="flame-outline"
        label={`Ritual · ${ritual.durationMinutes} Minuten`}
        accessory={<OriginTag origin={ritual.origin} />}
      />
      <AppText variant="heading" role="heading">
        {ritual.title}
      </AppText>
      <NumberedList items={ritual.steps} />
      <View style={[styles.offlineAction, { backgroundColor: colors.primaryTint }]}>
        <AppText variant="labelStrong" color="primary">
          Ohne Bildschirm
        </AppText>
        <AppText>{ritual.offlineAction}</AppText>
      </View>
      <CheckoffRow {...props} checkoff="ritualDone" />
    </Card>
  );
}

const styles = StyleSheet.create({
  offlineAction: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.button },
});
