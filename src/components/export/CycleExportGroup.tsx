import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { usePdfExport } from '../../hooks/usePdfExport';
import { useSetting } from '../../hooks/useSettings';
import { useTextExport } from '../../hooks/useTextExport';
import type { Cycle } from '../../types/cycle';
import { ListGroup, ListRow } from '../common';
import { ExportRow } from './ExportRow';

const PDF_ROW = {
  icon: 'print-outline',
  label: 'Als PDF exportieren',
  detail: 'Ein Heft mit Bildern und Fotos',
} as const;

export function CycleExportGroup({ cycle }: { cycle: Cycle }): ReactElement {
  const navigation = useNavigation();
  const isUnlocked = useSetting('unlocked');
  const textExport = useTextExport();
  const pdfExport = usePdfExport((text1) => Toast.show({ type: 'error', text1 }));
  return (
    <ListGroup>
      <ExportRow
        icon="document-text-outline"
        label="Als Text exportieren"
        detail="Nächte, Notizen und Journal"
        progressText={textExport.progressText}
        onPress={() => textExport.exportCycle(cycle.year)}
      />
      {isUnlocked ? (
        <ExportRow
          {...PDF_ROW}
          progressText={pdfExport.progressText}
          onPress={() => pdfExport.exportCycle(cycle.year)}
        />
      ) : (
        <ListRow
          {...PDF_ROW}
          locked
          onPress={() => navigation.navigate('Purchase', { feature: 'pdf' })}
        />
      )}
    </ListGroup>
  );
}
