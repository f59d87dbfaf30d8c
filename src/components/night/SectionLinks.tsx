import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';
import { AppText, Icon, type IconName, Touchable } from '../common';

export type NightSection = 'story' | 'ritual' | 'questions';

interface SectionLinksProps {
  hasStory: boolean;
  onSelect: (section: NightSection) => void;
}

const LINKS: { section: NightSection; icon: IconName; text: string; label: string }[] = [
  { section: 'story', icon: 'book-outline', text: 'Geschichte', label: 'Zur Geschichte' },
  { section: 'ritual', icon: 'flame-outline', text: 'Ritual', label: 'Zum Ritual' },
  { section: 'questions', icon: 'create-outline', text: 'Fragen', label: 'Zu den Fragen' },
];

/** A night's table of contents, as the last row of a card. */
export function SectionLinks({ hasStory, onSelect }: SectionLinksProps): ReactElement {
  const { colors } = useTheme();
  const links = LINKS.filter(({ section }) => hasStory || section !== 'story');
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {links.map(({ section, icon, text, label }) => (
        <Touchable
          key={section}
          label={label}
          onPress={() => onSelect(section)}
          style={styles.link}
        >
          <Icon name={icon} color="primary" />
          <AppText variant="caption" color="primary" maxFontSizeMultiplier={1.4} aria-hidden>
            {text}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginBottom: -spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  link: { flexGrow: 1, minWidth: '25%', alignItems: 'center', gap: 2, paddingVertical: spacing.md },
});
