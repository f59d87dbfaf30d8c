import Toast from 'react-native-toast-message';
import { useServices, useStores } from '../contexts/AppContext';
import { toDateString } from '../domain/calendar';
import { getCompleteTextFileName, getCycleFileName } from '../export/exportFileNames';
import { createCompleteText, createCycleText, getCycleTextDateRange } from '../export/textExport';
import {
  readCompleteExportData,
  readExportCycle,
  readExportEntries,
} from '../stores/readExportData';
import { useFileShare } from './useFileShare';

interface TextExport {
  /** Null while no export is running. */
  progressText: string | null;
  exportCycle(year: number): Promise<void>;
  exportEverything(): Promise<void>;
}

const ERROR_TEXT =
  'Der Text ließ sich nicht exportieren. Deine Einträge sind unverändert. Versuch es noch einmal.';

export function useTextExport(): TextExport {
  const { clock, fileSystem } = useServices();
  const stores = useStores();
  const { isSharing, shareFile } = useFileShare();

  function shareText(createFile: (today: string) => Promise<string>): Promise<void> {
    return shareFile({
      mimeType: 'text/plain',
      title: 'Als Text exportieren',
      createFile: () => createFile(toDateString(clock.now())),
      onError: () => Toast.show({ type: 'error', text1: ERROR_TEXT }),
    });
  }

  return {
    progressText: isSharing ? 'Der Text wird erstellt …' : null,
    exportCycle: (year) =>
      shareText(async (today) => {
        const cycle = readExportCycle(stores, year);
        const entries = await readExportEntries(stores, getCycleTextDateRange(cycle));
        const text = createCycleText(cycle, entries, today);
        return fileSystem.writeTemporaryText(getCycleFileName(year, 'txt'), text);
      }),
    exportEverything: () =>
      shareText(async (today) => {
        const text = createCompleteText(await readCompleteExportData(stores), today);
        return fileSystem.writeTemporaryText(getCompleteTextFileName(today), text);
      }),
  };
}
