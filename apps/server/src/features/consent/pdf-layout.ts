import PdfDocument from 'pdfkit';
import { FONT_PATHS } from './fonts';

/** Lengths are in points, on US Letter paper. */
export const MARGIN = 72;
const CONTENT_WIDTH = 612 - 2 * MARGIN;
const PANEL_PADDING = 14;
const FOOTER_Y = 742;

export const COLORS = {
  text: '#1D1B2E',
  textSecondary: '#4B485C',
  primary: '#3A3690',
  primaryContainer: '#E6E4FA',
  accent: '#F59A3C',
  accentContainer: '#FDE8CF',
  divider: '#DDD7CB',
};

const TEXT_STYLES = {
  title: { font: 'semiBold', size: 23, color: COLORS.text, gap: 4 },
  heading: { font: 'semiBold', size: 14, color: COLORS.primary, gap: 5 },
  strong: { font: 'semiBold', size: 11, color: COLORS.text, gap: 3 },
  body: { font: 'regular', size: 11, color: COLORS.text, gap: 7 },
  name: { font: 'regular', size: 14, color: COLORS.text, gap: 8 },
  caption: { font: 'regular', size: 8.5, color: COLORS.textSecondary, gap: 1 },
};

type TextStyle = keyof typeof TEXT_STYLES;
export type Pdf = PDFKit.PDFDocument;

export function createPdf(title: string, creationDate: Date): Pdf {
  const pdf = new PdfDocument({
    size: 'LETTER',
    margin: MARGIN,
    font: FONT_PATHS.regular,
    bufferPages: true,
    lang: 'en-US',
    displayTitle: true,
    info: { Title: title, Creator: 'Daymark', CreationDate: creationDate },
  });
  return pdf.registerFont('regular', FONT_PATHS.regular).registerFont('semiBold', FONT_PATHS.semiBold);
}

function applyStyle(pdf: Pdf, style: TextStyle): Pdf {
  const { font, size, color } = TEXT_STYLES[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

export function measureText(pdf: Pdf, style: TextStyle, text: string): number {
  return applyStyle(pdf, style).heightOfString(text, { width: CONTENT_WIDTH });
}

export function writeText(pdf: Pdf, style: TextStyle, text: string): void {
  applyStyle(pdf, style).text(text, MARGIN, pdf.y, { width: CONTENT_WIDTH });
  pdf.y += TEXT_STYLES[style].gap;
}

/** Starts a new page unless `height` fits on this one. */
export function reserveHeight(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

export function drawRule(pdf: Pdf): void {
  pdf.rect(MARGIN, pdf.y, CONTENT_WIDTH, 0.75).fill(COLORS.divider);
  pdf.y += 6;
}

export function writePanel(pdf: Pdf, { title, text, color }: { title: string; text: string; color: string }): void {
  const options = { width: CONTENT_WIDTH - 2 * PANEL_PADDING };
  const titleHeight = applyStyle(pdf, 'strong').heightOfString(title, options);
  const height = titleHeight + applyStyle(pdf, 'body').heightOfString(text, options) + 2 * PANEL_PADDING;
  pdf.roundedRect(MARGIN, pdf.y, CONTENT_WIDTH, height, 8).fill(color);
  applyStyle(pdf, 'strong').text(title, MARGIN + PANEL_PADDING, pdf.y + PANEL_PADDING, options);
  applyStyle(pdf, 'body').text(text, options);
  pdf.y += PANEL_PADDING + 8;
}

export function writeFooters(pdf: Pdf, label: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    // pdfkit starts a new page for text below the bottom margin.
    pdf.page.margins.bottom = 0;
    applyStyle(pdf, 'caption')
      .text(label, MARGIN, FOOTER_Y)
      .text(`Page ${pageIndex + 1} of ${pageCount}`, MARGIN, FOOTER_Y, { width: CONTENT_WIDTH, align: 'right' });
  }
}
