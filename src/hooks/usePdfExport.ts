import { useState } from 'react';
import { useServices, useStores } from '../contexts/AppContext';
import { getSeasonDateRange } from '../domain/season';
import { getCycleFileName, getNightSheetFileName } from '../export/exportFileNames';
import { createCycleMarkup } from '../export/pdf/cycleMarkup';
import { loadCyclePdfAssets, loadPdfAssets } from '../export/pdf/loadPdfAssets';
import { createNightSheetMarkup } from '../export/pdf/nightSheetMarkup';
import { readExportCycle, readExportEntries } from '../stores/readExportData';
import { useFileShare } from './useFileShare';

interface PdfExport {
  /** The running step, in the user's words. Null while no export is running. */
  progressText: string | null;
  exportCycle(year: number): Promise<void>;
  exportNightSheet(year: number, night: number): Promise<void>;
}

const ERROR_TEXT =
  'Das PDF ließ sich nicht erstellen. Deine Einträge sind unverändert. Versuch es noch einmal.';

export function usePdfExport(onError: (text: string) => void): PdfExport {
  const services = useServices();
  const stores = useStores();
  const { isSharing, shareFile } = useFileShare();
  const [stepText, setStepText] = useState('');

  function sharePdf(
    fileName: string,
    createMarkup: (signal: AbortSignal) => Promise<string>,
  ): Promise<void> {
    return shareFile({
      mimeType: 'application/pdf',
      title: 'PDF teilen',
      async createFile(signal) {
        const markup = await createMarkup(signal);
        setStepText('Die Seiten werden gesetzt …');
        const uri = await services.printing.printToPdf(markup);
        return services.fileSystem.moveToTemporary(uri, fileName);
      },
      onError: () => onError(ERROR_TEXT),
    }).finally(() => setStepText(''));
  }

  return {
    progressText: isSharing ? stepText || 'Die Nächte werden gesammelt …' : null,
    exportCycle: (year) =>
      sharePdf(getCycleFileName(year, 'pdf'), async (signal) => {
        const cycle = readExportCycle(stores, year);
        const entries = await readExportEntries(stores, getSeasonDateRange(year));
        const photoIds = entries.flatMap(({ photos }) => photos.map(({ id }) => id));
        const assets = await loadCyclePdfAssets(services, photoIds, {
          signal,
          onProgress: (photoNumber, photoCount) =>
            setStepText(`Foto ${photoNumber} von ${photoCount} …`),
        });
        return createCycleMarkup(cycle, entries, assets);
      }),
    exportNightSheet: (year, night) =>
      sharePdf(getNightSheetFileName(year, night), async () => {
        const assets = await loadPdfAssets(services.fileSystem, [night]);
        return createNightSheetMarkup(readExportCycle(stores, year), night, assets);
      }),
  };
}
