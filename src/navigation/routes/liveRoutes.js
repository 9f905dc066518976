import { ListenScreen } from '../../screens/live/ListenScreen';

export const liveRoutes = {
  // A swipe to the right turns the page, and from iOS 26 the back gesture starts anywhere.
  Listen: { component: ListenScreen, options: { gestureEnabled: false } },
};
