import { buffer } from 'node:stream/consumers';
import type { ConsentDocument } from '@daymark/contracts';
import type { LocalDate } from '@daymark/domain';
import type { ConsentRow } from './consent-records';
import {
  COLORS,
  createPdf,
  drawRule,
  MARGIN,
  measureText,
  reserveHeight,
  writeFooters,
  writePanel,
  writeText,
  type Pdf,
} from './pdf-layout';

const SECTION_GAP = 12;
const HEADING_WITH_THREE_LINES_HEIGHT = 72;
const SIGNATURE_SIZE: [width: number, height: number] = [320, 90];
const TYPED_SIGNATURE_SIZE: [width: number, height: number] = [440, 44];
const SIGNATURE_BLOCK_HEIGHT = 330;

export type SignedConsent = {
  document: ConsentDocument;
  consent: Pick<ConsentRow, 'id' | 'signedName' | 'signatureMethod' | 'signedAt' | 'signedDate' | 'timeZone'>;
  signaturePng: Buffer;
};

function formatDate(date: LocalDate): string {
  return new Date(date).toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'UTC' });
}

function writeTitle(pdf: Pdf, { document, consent }: SignedConsent): void {
  pdf.rect(0, 0, pdf.page.width, 12).fill(COLORS.primary).rect(0, 12, pdf.page.width, 3).fill(COLORS.accent);
  writeText(pdf, 'heading', 'Daymark');
  writeText(pdf, 'title', document.title);
  writeText(pdf, 'body', `Version ${document.version} · Your copy, signed on ${formatDate(consent.signedDate)}`);
  pdf.y += 6;

  const { irbApproval, changeSummary } = document;
  if (irbApproval) {
    const text = `Protocol ${irbApproval.protocolNumber}, approved on ${formatDate(irbApproval.approvedOn)}.`;
    writePanel(pdf, { title: `Approved by ${irbApproval.boardName}`, text, color: COLORS.primaryContainer });
  } else {
    const text = 'No institutional review board has approved this form. It is not for real research.';
    writePanel(pdf, { title: 'Sample', text, color: COLORS.accentContainer });
  }
  if (changeSummary) writeSection(pdf, 'What changed in this version', [changeSummary]);
}

function writeSection(pdf: Pdf, heading: string, paragraphs: string[]): void {
  pdf.y += SECTION_GAP;
  reserveHeight(pdf, HEADING_WITH_THREE_LINES_HEIGHT);
  writeText(pdf, 'heading', heading);
  for (const paragraph of paragraphs) writeText(pdf, 'body', paragraph);
}

/** The agreement and the signature stay on one page. */
function writeSignatureBlock(pdf: Pdf, { document, consent, signaturePng }: SignedConsent): void {
  reserveHeight(pdf, measureText(pdf, 'body', document.agreement) + SIGNATURE_BLOCK_HEIGHT);
  writeSection(pdf, 'Your agreement', [document.agreement]);

  const isTyped = consent.signatureMethod === 'typed';
  const fit = isTyped ? TYPED_SIGNATURE_SIZE : SIGNATURE_SIZE;
  const signatureY = pdf.y + 8;
  pdf.image(signaturePng, MARGIN, signatureY, { fit, valign: 'bottom' });
  pdf.y = signatureY + fit[1];
  drawRule(pdf);
  writeText(pdf, 'caption', isTyped ? 'Signature, typed in the app' : 'Signature, drawn in the app');
  pdf.y += SECTION_GAP;
  writeText(pdf, 'caption', 'Full name');
  writeText(pdf, 'name', consent.signedName);
  writeText(pdf, 'caption', 'Date');
  writeText(pdf, 'name', formatDate(consent.signedDate));

  drawRule(pdf);
  const utcTime = consent.signedAt.toISOString().slice(0, 19).replace('T', ' ');
  writeText(pdf, 'caption', `Signed at ${utcTime} UTC, on a phone in the ${consent.timeZone} time zone.`);
  writeText(pdf, 'caption', `Consent record: ${consent.id}`);
  writeText(pdf, 'caption', `SHA-256 of this version: ${document.contentHash}`);
}

export function renderConsentPdf(signedConsent: SignedConsent): Promise<Buffer> {
  const { document, consent } = signedConsent;
  const pdf = createPdf(document.title, consent.signedAt);
  writeTitle(pdf, signedConsent);
  document.sections.forEach(({ title, summary, body }, index) => {
    writeSection(pdf, `${index + 1}. ${title}`, [...summary, ...body]);
  });
  writeSignatureBlock(pdf, signedConsent);
  writeFooters(pdf, `Daymark consent form · Version ${document.version}${document.irbApproval ? '' : ' · Sample'}`);
  pdf.end();
  return buffer(pdf);
}
