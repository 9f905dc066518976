import path from 'node:path';

import { LOOPBACK_ADDRESS } from './network.mjs';
import { DEV_DIRECTORY } from './paths.mjs';

export const PRINT_MAIL_PATH = path.join(DEV_DIRECTORY, 'scripts/print_mail.py');

/** Returns the server settings that send reports to print_mail.py on `port`. */
export function createMailVariables(port) {
  return {
    OPERATOR_NAME: 'Halka (development)',
    OPERATOR_EMAIL: 'operator@example.org',
    SMTP_HOST: LOOPBACK_ADDRESS,
    SMTP_PORT: String(port),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: '',
  };
}
