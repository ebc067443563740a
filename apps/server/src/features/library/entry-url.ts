const TRACKING_PARAMETER = /^(utm_\w+|fbclid|gclid|mc_[ce]id)$/i;

/** Addresses that the National Library of Medicine has moved, as host and path. */
const MOVED_ADDRESSES: [RegExp, string][] = [
  [/^nlm\.nih\.gov\/medlineplus\b/, 'medlineplus.gov'],
  [/^clinicaltrials\.gov\/(ct2\/)?show\//, 'clinicaltrials.gov/study/'],
  [/^ncbi\.nlm\.nih\.gov\/pubmed\/(?=\d)/, 'pubmed.ncbi.nlm.nih.gov/'],
];

/** Parses an `http` or `https` address, and removes its tracking parameters. Returns null for any other text. */
export function parseWebUrl(text: string): URL | null {
  const url = /^https?:\/\/\S+$/i.test(text) ? URL.parse(text) : null;
  if (!url || url.username || url.password) return null;
  for (const name of [...url.searchParams.keys()]) if (TRACKING_PARAMETER.test(name)) url.searchParams.delete(name);
  return url;
}

export function getHostKey(url: URL): string {
  return url.host.replace(/^www\./, '');
}

/** Returns the text that is equal for two addresses of one page. */
export function getUrlKey(url: URL): string {
  const address = MOVED_ADDRESSES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    getHostKey(url) + url.pathname.replace(/\/+$/, ''),
  );
  const parameters = new URLSearchParams(url.search);
  parameters.sort();
  return parameters.size > 0 ? `${address}?${parameters}` : address;
}
