import type { LibraryContentType } from '@daymark/domain';

export const CONTENT_TYPE_LABELS: Record<LibraryContentType, { tag: string; filter: string; description: string }> = {
  guide: { tag: 'Patient guide', filter: 'Patient guides', description: 'Written for patients and families' },
  trial: {
    tag: 'Clinical trial',
    filter: 'Clinical trials',
    description: 'Planned, open and past studies',
  },
  research: { tag: 'Research', filter: 'Research', description: 'Articles written for scientists' },
};
