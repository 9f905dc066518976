/** Copies the privacy text and group rules from the server, which owns them, into the app. */
import fs from 'node:fs';

fs.cpSync(
  new URL('../server/halka/web_pages/policies', import.meta.url),
  new URL('../src/i18n/policies', import.meta.url),
  { recursive: true },
);
