import { libraryCatalogSchema, librarySearchRequestSchema, librarySearchResponseSchema } from '@daymark/contracts';
import { defineRoute } from '../../http/route';
import { countVisibleEntries, listHiddenUrls } from './entry-visibility';
import { getVocabulary } from './library-state';
import { searchLibrary } from './search-library';

export const libraryRoutes = [
  defineRoute({
    method: 'get',
    path: '/library',
    summary: 'Search the library, or list a topic',
    access: 'account',
    query: librarySearchRequestSchema,
    response: librarySearchResponseSchema,
    handle: ({ query }, { database }) => searchLibrary(database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/library/catalog',
    summary: "Get the library's size, search vocabulary and hidden addresses",
    access: 'account',
    response: libraryCatalogSchema,
    handle: async (_request, { database }) => ({
      entryCount: await countVisibleEntries(database),
      vocabulary: await getVocabulary(database),
      hiddenUrls: await listHiddenUrls(database),
    }),
  }),
];
