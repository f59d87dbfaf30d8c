import { printToFileAsync } from 'expo-print';
import { PDF_PAGE } from '../constants/pdfPage';

export interface Printing {
  /**
   * Returns the URI of an A4 PDF with a random name in the cache.
   *
   * iOS takes the page margin from this service and Android takes it only from the markup. So
   * `html` must declare `PDF_PAGE.margin`, in pt, as its `@page` margin, give `body` no margin
   * and not rely on full-bleed pages. Images and fonts must be inlined as base64, and backgrounds
   * need `-webkit-print-color-adjust: exact`.
   */
  printToPdf(html: string): Promise<string>;
}

export function createDevicePrinting(): Printing {
  return {
    async printToPdf(html) {
      const { width, height, margin } = PDF_PAGE;
      const { uri } = await printToFileAsync({
        html,
        width,
        height,
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        // Android's WebView otherwise applies the system font scale.
        textZoom: 100,
      });
      return uri;
    },
  };
}
