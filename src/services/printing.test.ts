import { printToFileAsync } from 'expo-print';
import { createDevicePrinting } from './printing';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/a.pdf', numberOfPages: 1 })),
}));

it('returns the URI of the PDF', async () => {
  expect(await createDevicePrinting().printToPdf('<p>Nacht</p>')).toBe('file:///cache/Print/a.pdf');
});

it('prints on A4 with margins, whatever the system font scale', async () => {
  await createDevicePrinting().printToPdf('<p>Nacht</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Nacht</p>',
    width: 595,
    height: 842,
    margins: { top: 48, right: 48, bottom: 48, left: 48 },
    textZoom: 100,
  });
});
