import type { Feature } from '../feature';
import { libraryRoutes } from './routes';

export { parseWebUrl } from './entry-url';
export { countVisibleEntries, setEntriesHidden } from './entry-visibility';
export { fetchLibrarySource, LIBRARY_SOURCES, type LibrarySourceName } from './fetching/fetch-library';
export { importRows, type ImportResult } from './importing/import-rows';
export { readLibraryFile } from './importing/read-library-file';
export { refreshLibraryState } from './library-state';

export const libraryFeature: Feature = { routes: libraryRoutes, jobs: [] };
