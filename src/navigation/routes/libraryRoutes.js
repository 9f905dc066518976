import { LibraryScreen } from '../../screens/library/LibraryScreen';
import { SourcesScreen } from '../../screens/sources/SourcesScreen';

export const libraryRoutes = {
  Library: { component: LibraryScreen },
  Sources: { component: SourcesScreen },
};
