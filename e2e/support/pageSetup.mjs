/** Scripts that run in the page before the app, and the emulation of a phone's screen. */

const INTER_FACES = {
  400: 'Regular',
  500: 'Medium',
  600: 'SemiBold',
  700: 'Bold',
  800: 'ExtraBold',
};

/** Defines a family of react-native-web's system font stack as Inter, where Inter is installed. */
export const SYSTEM_FONT_CSS = Object.entries(INTER_FACES)
  .map(
    ([weight, face]) =>
      `@font-face { font-family: "Segoe UI"; font-weight: ${weight}; src: local("Inter-${face}"); }`,
  )
  .join('\n');

export const OFFLINE_STORAGE_KEY = 'e2e.isOffline';

export function initializePage({ preview, fontCss, offlineStorageKey }) {
  globalThis.halkaPreview = preview;
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.getItem(offlineStorageKey) !== 'true',
  });
  document.addEventListener('DOMContentLoaded', () => {
    document.head.append(Object.assign(document.createElement('style'), { textContent: fontCss }));
  });
}

export function reportConnectivity({ isOffline, offlineStorageKey }) {
  sessionStorage.setItem(offlineStorageKey, String(isOffline));
  window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
}

/** A narrow screen is a small phone with a status bar; a wider one has a notch and a home bar. */
export function getScreenMetrics(width) {
  return width < 360
    ? { height: 640, insets: { top: 20, bottom: 0 } }
    : { height: 844, insets: { top: 47, bottom: 34 } };
}
