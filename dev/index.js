import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createPreviewServices } from './services';

// Browser tests set `halkaPreview` before the bundle runs, and inspect the stand-ins through it.
const { apiUrl = process.env.EXPO_PUBLIC_API_URL, permissions = {} } =
  globalThis.halkaPreview ?? {};
const services = createPreviewServices({ apiUrl, permissions });
const navigationRef = createNavigationContainerRef();
globalThis.halkaPreview = { apiUrl, permissions, services, navigationRef };

registerRootComponent(() => <App services={services} navigationRef={navigationRef} />);
