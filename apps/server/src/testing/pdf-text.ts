import { extractText } from 'unpdf';

export async function extractPdfText(pdf: Buffer): Promise<string> {
  return (await extractText(new Uint8Array(pdf))).text.join('\n');
}
