import { ListenScreen } from '../../screens/live/ListenScreen';

export const liveRoutes = { Listen: { component: ListenScreen } };
