/** In ranking order: guides for patients come first. */
export const LIBRARY_CONTENT_TYPES = ['guide', 'trial', 'research'] as const;
export type LibraryContentType = (typeof LIBRARY_CONTENT_TYPES)[number];

export type LibraryEntry = {
  title: string;
  summary: string;
  url: string;
  source: string;
  contentType: LibraryContentType;
  /** Topic ids, the main topic first. */
  topics: string[];
};
