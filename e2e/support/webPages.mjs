import fs from 'node:fs';

const readServerFile = (path) =>
  fs.readFileSync(new URL(`../../server/halka/${path}`, import.meta.url), 'utf8');

export const readWebTexts = (language) =>
  JSON.parse(readServerFile(`web_pages/locales/${language}.json`));

/** Leaves the app for one of the server's pages, in a browser with the phone's language. */
export function openWebPage(phone, path) {
  return phone.page.goto(process.env.E2E_API_URL + path);
}

export async function submitRecoveryCode({ page }, text) {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button').click();
  await page.waitForURL(/\/delete\?lang=/);
}
