import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';

import { createHizbGroup, createPlan } from '../dev/scripts/planApiClient.mjs';
import {
  createGroup,
  createUser,
  listIndexes,
  markPartsRead,
  openPhone,
  startNextRound,
} from './support/index.mjs';
import { createTranslator } from './support/translations.mjs';

const DARK_BACKGROUND = 'rgb(26, 26, 46)';
const LIGHT_SURFACES = ['rgb(255, 253, 248)', 'rgb(232, 245, 233)', 'rgb(247, 235, 203)'];

function listLocaleTexts(language) {
  const directory = new URL(`../src/i18n/locales/${language}/`, import.meta.url);
  const listTexts = (value) =>
    typeof value === 'string' ? [value] : Object.values(value).flatMap(listTexts);
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) => listTexts(JSON.parse(fs.readFileSync(new URL(fileName, directory)))));
}

/** Runs in the page. */
function readVisibleContent() {
  const elements = [...document.querySelectorAll('#root div')].filter((element) =>
    element.checkVisibility(),
  );
  return {
    lines: document.body.innerText.split('\n').map((line) => line.trim()),
    backgrounds: elements.map((element) => getComputedStyle(element).backgroundColor),
  };
}

test('acceptance check 12: every screen and tip is in Dutch with the dark palette', async () => {
  const user = await createUser('Ayşe');
  const group = await createGroup(user, { isPublic: true });
  const groupId = group.id;
  await markPartsRead(user, group, listIndexes(1, 30));
  await startNextRound(user, group);
  const [hizbGroup, plan] = [await createHizbGroup(user), await createPlan(user)];
  const reading = { book: 'quran', unit: 'juz', indexes: [7] };
  const routes = [
    ...['Settings', 'Home', 'CreateGroup', 'Join', 'Discover', 'Library', 'PlanSetup'],
    ...['Reminders', 'RecoveryCode', 'Restore', 'Sources', 'Privacy', 'GroupRules'],
  ].map((name) => [name]);
  routes.push(
    ...['Board', 'Invite', 'GroupSettings', 'RoundHistory'].map((name) => [name, { groupId }]),
    ['Plan', { planId: plan.id }],
    ['Board', { groupId: hizbGroup.id }],
    ['Reader', { reading, source: { type: 'library' } }],
  );
  const dutchTexts = new Set(listLocaleTexts('nl'));
  const englishTexts = new Set(listLocaleTexts('en').filter((text) => !dutchTexts.has(text)));
  const phone = await openPhone({ user, showTips: true });

  await phone.navigate('Settings');
  await phone.getText('Dark').click();
  await phone.getText('Nederlands').click();
  await phone.getText('Instellingen').waitFor();

  for (const [name, params] of routes) {
    await phone.navigate(name, params);
    await phone.getText(createTranslator('nl')('gotIt')).waitFor();
    const { lines, backgrounds } = await phone.page.evaluate(readVisibleContent);

    assert.ok(
      lines.some((line) => dutchTexts.has(line)),
      `${name} has no Dutch text`,
    );
    assert.deepEqual(
      lines.filter((line) => englishTexts.has(line)),
      [],
      `${name} has English text`,
    );
    assert.ok(backgrounds.includes(DARK_BACKGROUND), `${name} lacks the dark background`);
    assert.ok(!LIGHT_SURFACES.some((color) => backgrounds.includes(color)), `${name} is light`);
  }
});
