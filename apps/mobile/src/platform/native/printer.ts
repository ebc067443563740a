import { printToFileAsync } from 'expo-print';
import type { Printer } from '../ports/printer';

export function createNativePrinter(): Printer {
  return {
    async printToPdf(html, marginPoints) {
      // The default page is US Letter. iOS takes its margins from `margins`, and Android from the `@page` rule.
      const margins = { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints };
      const { uri } = await printToFileAsync({ html, margins, textZoom: 100 });
      return uri;
    },
  };
}
