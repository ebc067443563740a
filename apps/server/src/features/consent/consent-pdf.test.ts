import { readFileSync } from 'node:fs';
import { findUnsupportedNameCharacters } from '@daymark/domain';
import { Resvg } from '@resvg/resvg-js';
import { extractPdfText } from '../../testing/pdf-text';
import { renderConsentPdf } from './consent-pdf';
import { openRegularFont } from './fonts';
import { renderSignature } from './signature-image';

const SAMPLE_DOCUMENT = {
  ...JSON.parse(readFileSync('study-content/consents/main/1.json', 'utf8')),
  contentHash: 'c'.repeat(64),
};
const EDGE_TO_EDGE_SIGNATURE = {
  method: 'drawn',
  strokes: [
    [
      [0, 0],
      [340, 160],
    ],
    [
      [0, 160],
      [340, 0],
    ],
  ],
};

const removeWhitespace = (text) => text.replace(/\s/g, '');

async function renderPdf({ document = SAMPLE_DOCUMENT, signedName = 'Test Participant' } = {}) {
  const consent = {
    id: 'consent-1',
    signedName,
    signatureMethod: 'drawn',
    signedAt: new Date('2027-03-11T02:30:00Z'),
    signedDate: '2027-03-10',
    timeZone: 'America/New_York',
  };
  return renderConsentPdf({ document, consent, signaturePng: await renderSignature(EDGE_TO_EDGE_SIGNATURE) });
}

/** Returns the bounds of the dark pixels of `png`, as fractions of its width and height. */
function measureInk(png) {
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  const { pixels } = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <image width="${width}" height="${height}" href="data:image/png;base64,${png.toString('base64')}"/></svg>`,
    { font: { loadSystemFonts: false } },
  ).render();
  const inkIndexes = Array.from({ length: width * height }, (_, index) => index).filter(
    (index) => pixels[index * 4] < 128,
  );
  const columns = [...new Set(inkIndexes.map((index) => index % width))];
  return {
    left: Math.min(...columns) / width,
    right: (Math.max(...columns) + 1) / width,
    top: Math.floor(inkIndexes[0] / width) / height,
    bottom: (Math.floor(inkIndexes.at(-1) / width) + 1) / height,
  };
}

test('the PDF has every paragraph of the document', async () => {
  const { sections, agreement, title } = SAMPLE_DOCUMENT;
  const paragraphs = [
    title,
    agreement,
    ...sections.flatMap((section) => [section.title, ...section.summary, ...section.body]),
  ];

  const text = removeWhitespace(await extractPdfText(await renderPdf())).replace(
    /Daymarkconsentform·.*?Page\d+of\d/g,
    '',
  );

  expect(paragraphs.filter((paragraph) => !text.includes(removeWhitespace(paragraph)))).toEqual([]);
});

test('the PDF has the local date, the UTC time and the signature image', async () => {
  const pdf = await renderPdf();

  expect(await extractPdfText(pdf)).toMatch(/March 10, 2027[^]*2027-03-11 02:30:00 UTC/);
  expect(pdf.includes('/Subtype /Image')).toBe(true);
});

test.each(['José Nguyễn', 'Ζωή Παπαδοπούλου', 'Дмитрий Łukasiewicz'])(
  'the PDF prints every letter of %s',
  async (signedName) => {
    expect(await extractPdfText(await renderPdf({ signedName }))).toContain(signedName);
  },
);

test('a document without approval is marked as a sample', async () => {
  expect(await extractPdfText(await renderPdf())).toContain('Sample');
});

test('an approved document names its approval instead', async () => {
  const irbApproval = { boardName: 'Test Board', protocolNumber: 'T-1', approvedOn: '2027-01-05' };

  const text = await extractPdfText(await renderPdf({ document: { ...SAMPLE_DOCUMENT, irbApproval } }));

  expect(text).toContain('Protocol T-1, approved on January 5, 2027');
  expect(text).not.toContain('Sample');
});

test('the font has a glyph for every character that a name may contain', () => {
  const font = openRegularFont();
  const characters = Array.from({ length: 0x20000 }, (_, codePoint) => String.fromCodePoint(codePoint));

  const allowedText = characters.filter((character) => findUnsupportedNameCharacters(character).length === 0).join('');

  expect(allowedText).toContain('ễ');
  expect(
    [...allowedText.normalize('NFC')].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0))),
  ).toEqual([]);
});

test.each([
  ['drawn from edge to edge', EDGE_TO_EDGE_SIGNATURE],
  ['typed with markup characters', { method: 'typed', text: 'José <b>&</b> Nguyễn' }],
])('a signature %s fills its image and is not clipped', async (_description, signature) => {
  const { left, right, top, bottom } = measureInk(await renderSignature(signature));

  expect(Math.min(left, top, 1 - right, 1 - bottom)).toBeGreaterThan(0);
  expect(right - left).toBeGreaterThan(0.9);
});
