import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WISH_PROMPTS } from '../../content/preparation';
import { getItem } from '../../domain/arrays';
import { spacing } from '../../theme';
import { AppText, ChipGroup, Sheet } from '../common';

const AREA_OPTIONS = WISH_PROMPTS.map(({ area }, index) => ({ label: area, value: index }));

export function WishPromptsSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const [areaIndex, setAreaIndex] = useState(0);
  return (
    <Sheet title="Anregungen" onDismiss={onDismiss}>
      <ChipGroup
        label="Lebensbereich"
        options={AREA_OPTIONS}
        value={areaIndex}
        onChange={setAreaIndex}
      />
      <View style={styles.prompts}>
        {getItem(WISH_PROMPTS, areaIndex).prompts.map((prompt) => (
          <AppText key={prompt} variant="story">
            {prompt}
          </AppText>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the sheet, and so the chips, from jumping between areas.
  prompts: { minHeight: 190, gap: spacing.md },
});
