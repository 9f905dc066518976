import { startApiProxy } from './apiProxy.mjs';
import { getBrowser } from './browser.mjs';
import {
  getScreenMetrics,
  initializePage,
  OFFLINE_STORAGE_KEY,
  reportConnectivity,
  SYSTEM_FONT_CSS,
} from './pageSetup.mjs';
import { createStorageEntries } from './storageSeed.mjs';
import { createTranslator } from './translations.mjs';

const ACTION_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 60_000;
const LOCALES = { tr: 'tr-TR', en: 'en-GB', nl: 'nl-NL' };

const openPhones = [];

function listBrowserPermissions(permissions) {
  const deviceNames = ['camera', 'microphone'].filter((name) => permissions[name] !== 'denied');
  return ['clipboard-read', 'clipboard-write', ...deviceNames];
}

function waitForApp(page) {
  return page.waitForFunction(() => document.getElementById('root')?.innerText.trim(), null, {
    polling: 100,
    timeout: LOAD_TIMEOUT_MS,
  });
}

function createControls(page, proxy) {
  /** Runs `loadPage` and waits for the first screen; a page error ends the wait at once. */
  async function loadApp(loadPage) {
    const pageError = new Promise((resolve, reject) => page.once('pageerror', reject));
    await Promise.race([loadPage().then(() => waitForApp(page)), pageError]);
  }

  return {
    open: (path) => loadApp(() => page.goto(process.env.E2E_PREVIEW_URL + path)),
    restart: () => loadApp(() => page.goto(process.env.E2E_PREVIEW_URL)),

    async navigate(routeName, params) {
      await page.waitForFunction(() => globalThis.halkaPreview.navigationRef.isReady());
      await page.evaluate(
        (route) => globalThis.halkaPreview.navigationRef.navigate(...route),
        [routeName, params],
      );
    },

    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    getButton: (name) => page.getByRole('button', { name, exact: true }).last(),

    setServerReachable: proxy.setReachable,
    async setOffline(isOffline) {
      proxy.setReachable(!isOffline);
      await page.evaluate(reportConnectivity, {
        isOffline,
        offlineStorageKey: OFFLINE_STORAGE_KEY,
      });
    },

    stallRequests: (urlPattern) => page.route(urlPattern, () => {}),
    failRequests: (urlPattern, status = 500, code = 'internal_error') =>
      page.route(urlPattern, (route) =>
        route.fulfill({ status, json: { code, detail: 'Injected by the test.' } }),
      ),
  };
}

/** Opens the app in an isolated browser context. docs/development.md lists the options. */
export async function openPhone({
  user,
  apiUrl = process.env.E2E_API_URL,
  language = 'en',
  colorScheme = 'light',
  width = 390,
  path = '/',
  timezone = 'Europe/Amsterdam',
  time,
  showTips = false,
  permissions = {},
  microphoneFile,
  storage = {},
  pixelRatio = 1,
  beforeLoad,
} = {}) {
  const { height, insets } = getScreenMetrics(width);
  const localStorage = createStorageEntries({ user, language, showTips, storage });
  const browser = await getBrowser(microphoneFile);
  const context = await browser.newContext({
    colorScheme,
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
    locale: LOCALES[language],
    permissions: listBrowserPermissions(permissions),
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: process.env.E2E_PREVIEW_URL, localStorage }] },
    timezoneId: timezone,
    viewport: { width, height },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  const proxy = await startApiProxy(apiUrl);
  const page = await context.newPage();

  const phone = {
    page,
    context,
    t: createTranslator(language),
    pageErrors: [],
    ...createControls(page, proxy),
    close: () => context.close().finally(proxy.close),
  };
  openPhones.push(phone);
  page.on('pageerror', (error) => phone.pageErrors.push(error));

  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await context.addInitScript(initializePage, {
    preview: { apiUrl: proxy.url, permissions },
    fontCss: SYSTEM_FONT_CSS,
    offlineStorageKey: OFFLINE_STORAGE_KEY,
  });
  if (time) await context.clock.install({ time });
  await beforeLoad?.(phone);
  await phone.open(path);
  return phone;
}

export function listOpenPhones() {
  return openPhones.filter((phone) => !phone.page.isClosed());
}

/** Closes every phone, then throws the first uncaught error of any of their pages. */
export async function closePhones() {
  const phones = openPhones.splice(0);
  const [pageError] = phones.flatMap((phone) => phone.pageErrors);
  await Promise.all(phones.map((phone) => phone.close()));
  if (pageError) throw new Error(`Uncaught error in the app: ${pageError.stack}`);
}
