import { ReaderScreen } from '../../screens/reader/ReaderScreen';

export const readerRoutes = {
  // A swipe to the right turns the page, so iOS's back gesture must not claim it.
  Reader: { component: ReaderScreen, options: { gestureEnabled: false } },
};
