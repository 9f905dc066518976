import { createSocket } from '../../src/services/socket';
import { createFakeCamera } from './fakeCamera';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeSharing } from './fakeSharing';
import { DatePicker, TimePicker } from './pickers';
import { secureStorage } from './secureStorage';
import { createPreviewVoice } from './voice';

/** Builds the services for the browser preview and for Jest. The socket is the real one. */
export function createPreviewServices({ apiUrl, permissions = {} }) {
  return {
    apiUrl,
    secureStorage,
    createSocket,
    notifier: createFakeNotifier({ permissionState: permissions.notifications }),
    voice: createPreviewVoice(),
    sharing: createFakeSharing(),
    // A browser has no native views to restyle.
    appearance: { applyThemeMode() {} },
    camera: createFakeCamera({ permission: permissions.camera }),
    DatePicker,
    TimePicker,
  };
}
