import fs from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

import { SetupError } from '../../dev/scripts/runScript.mjs';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(fs.existsSync);
  if (!executablePath) {
    throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** `microphoneFile` is a WAV file that the fake microphone loops; without it, it beeps. */
export function launchBrowser({ microphoneFile } = {}) {
  return chromium.launch({
    executablePath: findChromium(),
    // The caller's own clean-up runs on these signals.
    handleSIGINT: false,
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      '--use-fake-device-for-media-stream',
      ...(microphoneFile ? [`--use-file-for-fake-audio-capture=${microphoneFile}`] : []),
    ],
  });
}

const browsersByMicrophoneFile = new Map();

/** Returns the process's shared browser. A microphone file is a launch flag, so each has its own. */
export function getBrowser(microphoneFile) {
  if (!browsersByMicrophoneFile.has(microphoneFile)) {
    browsersByMicrophoneFile.set(microphoneFile, launchBrowser({ microphoneFile }));
  }
  return browsersByMicrophoneFile.get(microphoneFile);
}

export async function closeBrowsers() {
  const browsers = await Promise.all(browsersByMicrophoneFile.values());
  browsersByMicrophoneFile.clear();
  await Promise.all(browsers.map((browser) => browser.close()));
}
