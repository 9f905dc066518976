import { spawn } from 'node:child_process';

import { createMailVariables, PRINT_MAIL_PATH } from '../../dev/scripts/mail.mjs';
import { findFreePort } from '../../dev/scripts/network.mjs';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/scripts/paths.mjs';
import { createServerVariables, startServer } from '../../dev/scripts/server.mjs';

const WORKER_ARGUMENTS = ['-m', 'celery', '--app=halka.jobs', '--quiet', 'worker', '--pool=solo'];

/**
 * Starts an SMTP server, a job worker and an API server that mails through them, and points this
 * process's phones at that server. `getMailText` returns all mail received so far.
 */
export async function startReportMail() {
  const port = await findFreePort();
  const settings = {
    databaseUrl: process.env.E2E_DATABASE_URL,
    previewUrls: [process.env.E2E_PREVIEW_URL],
  };
  const variables = { ...createMailVariables(port), REDIS_URL: '' };
  const server = await startServer({ ...settings, variables });
  const worker = spawn(PYTHON_PATH, WORKER_ARGUMENTS, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...createServerVariables(settings), ...variables },
    stdio: 'ignore',
  });
  const smtpServer = spawn(PYTHON_PATH, [PRINT_MAIL_PATH, port], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let mailText = '';
  smtpServer.stdout.setEncoding('utf8').on('data', (text) => (mailText += text));
  process.env.E2E_API_URL = server.apiUrl;

  return {
    getMailText: () => mailText,
    stop() {
      [worker, smtpServer].forEach((child) => child.kill('SIGKILL'));
      return server.stop();
    },
  };
}
