import { compile } from 'html-to-text';
import { createProblemRow, type SourceRow } from './source-row';

const MAXIMUM_SUMMARY_LENGTH = 280;
const RETRACTION_NOTICE =
  /^\W*(retracted( article)?|retraction( note| notice)?)\b\s*(:|\]|to\b|of:)|\bretraction (in|of):/i;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

export const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [{ selector: 'a', options: { ignoreHref: true } }],
});

/** Returns the leading sentences of the first paragraph that fit in a result, or the start of a longer first sentence. */
export function shortenSummary(text: string): string {
  // A short first paragraph is a heading, such as "Background:" or "What is fatigue?".
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  const paragraph = paragraphs.find((candidate) => /[.!](\s|$)/.test(candidate)) ?? paragraphs.join(' ').trim();
  let summary = '';
  for (const { segment } of sentenceSegmenter.segment(paragraph)) {
    if (summary.length + segment.length > MAXIMUM_SUMMARY_LENGTH) break;
    summary += segment;
  }
  if (summary || !paragraph) return summary.trim();
  return `${paragraph.slice(0, MAXIMUM_SUMMARY_LENGTH).replace(/\s+\S*$/, '')}…`;
}

type PubmedArticle = { pmid: string; title: string; citation?: string; publicationTypes?: string[] };

/** An abstract belongs to its publisher, so an article has no summary. */
export function createPubmedRow(location: string, article: PubmedArticle): SourceRow {
  const { pmid, title, citation = '', publicationTypes = [] } = article;
  if (!/^[1-9]\d{0,9}$/.test(pmid)) {
    return createProblemRow(location, 'rejected', `PMID must be digits only; received "${pmid}"`);
  }
  const isRetracted =
    publicationTypes.some((type) => /^retract/i.test(type)) ||
    [title, citation].some((text) => RETRACTION_NOTICE.test(text));
  const url = `https://pubmed.ncbi.nlm.nih.gov/${pmid}/`;
  return {
    location,
    fields: { title: title.replace(/\.$/, ''), url, source: 'PubMed', contentType: 'research', isRetracted },
  };
}

export function createTrialRow(location: string, trial: { nctId: string; title: string; summary: string }): SourceRow {
  const nctId = trial.nctId.toUpperCase();
  if (!/^NCT\d{8}$/.test(nctId)) {
    return createProblemRow(location, 'rejected', `NCT Number must be "NCT" and 8 digits; received "${trial.nctId}"`);
  }
  // ClinicalTrials.gov writes summaries in Markdown, with escaped punctuation.
  const summary = shortenSummary(trial.summary.replace(/\\([^\w\s])/g, '$1'));
  const url = `https://clinicaltrials.gov/study/${nctId}`;
  return { location, fields: { title: trial.title, summary, url, source: 'ClinicalTrials.gov', contentType: 'trial' } };
}
