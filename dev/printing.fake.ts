import { strToU8 } from 'fflate';
import type { Printing } from '../src/services/printing';
import { addMemoryFile, type MemoryFiles } from './memoryFiles';

export interface FakePrinting extends Printing {
  lastHtml: string | null;
  shouldFail: boolean;
}

/** The file that it returns holds the markup instead of a PDF. */
export function createFakePrinting(files: MemoryFiles): FakePrinting {
  const fake: FakePrinting = {
    lastHtml: null,
    shouldFail: false,

    async printToPdf(html) {
      if (fake.shouldFail) throw new Error('printToPdf failed because shouldFail is true.');
      fake.lastHtml = html;
      return addMemoryFile(files, 'pdf', strToU8(html));
    },
  };
  return fake;
}
