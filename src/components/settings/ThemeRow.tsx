import { type ReactElement, useState } from 'react';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { Settings } from '../../types/settings';
import { type ChoiceOption, ListRow, RadioGroup } from '../common';
import { ChoiceDialog } from './ChoiceDialog';

const LABEL = 'Erscheinungsbild';

const OPTIONS: ChoiceOption<Settings['theme']>[] = [
  { value: 'system', label: 'Wie das Telefon' },
  { value: 'light', label: 'Hell' },
  { value: 'dark', label: 'Dunkel' },
];

export function ThemeRow(): ReactElement {
  const theme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        label={LABEL}
        detail={OPTIONS.find(({ value }) => value === theme)?.label}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ChoiceDialog
          title={LABEL}
          message="Dunkel blendet bei Kerzenlicht weniger."
          onClose={() => setIsDialogOpen(false)}
        >
          <RadioGroup
            label={LABEL}
            options={OPTIONS}
            value={theme}
            onChange={(value) => updateSettings({ theme: value })}
          />
        </ChoiceDialog>
      )}
    </>
  );
}
