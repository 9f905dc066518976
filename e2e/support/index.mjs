/** The entry for test files. Importing it closes the phones after each test. Scenes import api.mjs. */
import { after, afterEach } from 'node:test';

import { closeBrowsers } from './browser.mjs';
import { closePhones } from './phone.mjs';

export * from './api.mjs';
export { openPhone } from './phone.mjs';
export { waitUntil } from './waitUntil.mjs';

afterEach(closePhones);
after(closeBrowsers);
