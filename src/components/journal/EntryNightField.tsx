import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { formatNight } from '../../domain/format';
import { NIGHT_NUMBERS } from '../../domain/season';
import { AppText, Badge, ChipGroup, type ChoiceOption, Sheet, Touchable } from '../common';

interface EntryNightFieldProps {
  night: number | null;
  onChange: (night: number | null) => void;
}

const NO_NIGHT_LABEL = 'Keine Nacht';
const OPTIONS: ChoiceOption<number | null>[] = [
  { value: null, label: NO_NIGHT_LABEL },
  ...NIGHT_NUMBERS.map((night) => ({ value: night, label: formatNight(night) })),
];

export function EntryNightField({ night, onChange }: EntryNightFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = night === null ? NO_NIGHT_LABEL : formatNight(night);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function handleSelect(selectedNight: number | null): void {
    onChange(selectedNight);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable label={`Nacht: ${label}`} onPress={handleOpen} style={styles.field}>
        <Badge label={label} icon="moon-outline" tone={night === null ? 'neutral' : 'primary'} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title="Nacht wählen" onDismiss={() => setIsSheetOpen(false)}>
          <AppText color="textSecondary">
            Eine Nacht reicht von 18:00 bis 18:00. Ein Traum am Morgen gehört also zum Abend davor.
          </AppText>
          <ChipGroup label="Nacht" options={OPTIONS} value={night} onChange={handleSelect} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
});
