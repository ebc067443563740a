export { LibraryScreen } from './library-screen';
export { StarterPageRow, useStarterPage } from './starter-page';
export { useOpenLibraryPage } from './use-open-library-page';
