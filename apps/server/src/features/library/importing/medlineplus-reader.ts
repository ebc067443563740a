import type { LibraryContentType } from '@daymark/domain';
import { convertHtmlToText, shortenSummary } from './publisher-records';
import { createProblemRow, type SourceRow } from './source-row';
import { findElements, findText, parseXml, type XmlElement } from './xml-elements';

const SOURCE_NAME = 'MedlinePlus';
const MEDLINEPLUS_URL = /^https?:\/\/(www\.)?(medlineplus\.gov|nlm\.nih\.gov\/medlineplus)\//;

const getLocation = (element: XmlElement): string => `line ${element.lineNumber}`;

function getSiteContentType(site: XmlElement): LibraryContentType {
  const categories = findElements(site, 'information-category').map(({ text }) => text.trim());
  if (categories.includes('Journal Articles')) return 'research';
  return categories.includes('Clinical Trials') ? 'trial' : 'guide';
}

function readSite(site: XmlElement, topicTitle: string | undefined): SourceRow {
  const { title, url = '' } = site.attributes;
  const source = findText(site, 'organization') || (MEDLINEPLUS_URL.test(url) ? SOURCE_NAME : undefined);
  const fields = { title, url, source, contentType: getSiteContentType(site), topicContext: topicTitle };
  return { location: getLocation(site), fields };
}

/** Returns a row for each English health topic below `root`, and for each of its `site` links. */
export function readHealthTopics(root: XmlElement): SourceRow[] {
  return findElements(root, 'health-topic').flatMap((topic) => {
    const { title, url, language = 'English' } = topic.attributes;
    if (language !== 'English') {
      return [createProblemRow(getLocation(topic), 'skipped', `the topic and its links are in ${language}`)];
    }
    const summary = shortenSummary(convertHtmlToText(findText(topic, 'full-summary')));
    return [
      { location: getLocation(topic), fields: { title, summary, url, source: SOURCE_NAME, contentType: 'guide' } },
      ...findElements(topic, 'site').map((site) => readSite(site, title)),
    ];
  });
}

export function readMedlinePlusXml(text: string): SourceRow[] {
  const root = parseXml(text);
  const rows = readHealthTopics(root);
  if (rows.length === 0) throw new Error(`<${root.name}> holds no <health-topic>; expected MedlinePlus health topics`);
  return rows;
}
