import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ARCHETYPE_CREDIT } from '../../content/sources';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import type { Archetype } from '../../types/content';
import { AppText, Card, CardCaption, OriginTag } from '../common';

export function ArchetypeCard({ archetype }: { archetype: Archetype }): ReactElement {
  const { colors } = useTheme();
  const sides = { Licht: archetype.light, Schatten: archetype.shadow };
  return (
    <Card>
      <CardCaption
        icon="contrast-outline"
        label="Archetyp"
        accessory={<OriginTag origin={archetype.origin} />}
      />
      <AppText variant="heading" role="heading">
        {archetype.name}
      </AppText>
      {Object.entries(sides).map(([label, text]) => (
        <View key={label}>
          <AppText variant="labelStrong" color="primary">
            {label}
          </AppText>
          <AppText>{text}</AppText>
        </View>
      ))}
      <View style={[styles.sentence, { backgroundColor: colors.accentTint }]}>
        <AppText variant="overline" color="accent" centered>
          Sprich es laut
        </AppText>
        <AppText variant="heading" centered>
          „{archetype.sentence}“
        </AppText>
      </View>
      <AppText variant="small" color="textSecondary">
        {ARCHETYPE_CREDIT}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  sentence: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.button },
});
