import fs from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths.mjs';

function readNamespaces(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src/i18n/locales', language);
  const fileNames = fs.readdirSync(directory).filter((name) => name.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((name) => [
      path.basename(name, '.json'),
      JSON.parse(fs.readFileSync(path.join(directory, name), 'utf8')),
    ]),
  );
}

/** Returns the app's `t` for `language`. It throws for an unknown key. */
export function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    resources: { [language]: readNamespaces(language) },
    lng: language,
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => {
      throw new Error(`Locale "${language}" has no key "${key}"; write it as "namespace:key".`);
    },
  });
  return i18n.t;
}
