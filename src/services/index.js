import { appearance } from './appearance';
import { camera } from './camera';
import { createNotifier } from './notifier';
import { DatePicker, TimePicker } from './pickers';
import { secureStorage } from './secureStorage';
import { createSharing } from './sharing';
import { createSocket } from './socket';
import { createVoice } from './voice';

/** Builds the phone's implementation of each service that App takes. */
export function createServices() {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    secureStorage,
    createSocket,
    notifier: createNotifier(),
    voice: createVoice(),
    sharing: createSharing(),
    appearance,
    camera,
    DatePicker,
    TimePicker,
  };
}
