export interface Printer {
  /** Prints `html` on US Letter pages and returns the URI of a temporary PDF. `marginPoints` equals its `@page` margin. */
  printToPdf(html: string, marginPoints: number): Promise<string>;
}
