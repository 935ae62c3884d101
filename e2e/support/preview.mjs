import {createAppDriver} from './appDriver.mjs';
import {launchChromium} from './chromium.mjs';
import {collectPageProblems} from './pageProblems.mjs';
import {startPreviewServer} from './previewServer.mjs';

export const PHONE_VIEWPORT = {width: 390, height: 844};

// The first page waits for Vite to bundle the dependencies.
const BOOT_TIMEOUT_MS = 180000;
const ACTION_TIMEOUT_MS = 20000;

const waitForBoot = (page, url, problems) =>
  new Promise((resolve, reject) => {
    page.once('pageerror', () =>
      reject(new Error(`The preview did not start:\n${problems.join('\n')}`)),
    );
    const options = {timeout: BOOT_TIMEOUT_MS};
    page
      .goto(url, options)
      .then(() =>
        page.waitForFunction(() => 'preview' in window, null, options),
      )
      .then(resolve, reject);
  });

/** Starts the preview's server and Chromium, for tests and for scripts. */
export const startPreview = async () => {
  const browser = await launchChromium();
  const {url, stopServer} = await startPreviewServer().catch(async error => {
    await browser.close();
    throw error;
  });

  /**
   * Opens the app in a new browser context. `query` holds further URL
   * parameters; other options go to Playwright's `newContext`.
   */
  const openApp = async ({
    scenario = 'empty',
    query = {},
    ...contextOptions
  } = {}) => {
    const page = await browser.newPage({
      colorScheme: 'light',
      locale: 'en-GB',
      viewport: PHONE_VIEWPORT,
      ...contextOptions,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const problems = collectPageProblems(page);
    const search = new URLSearchParams({scenario, ...query});
    await waitForBoot(page, `${url}?${search}`, problems);
    return {page, problems, ...createAppDriver(page)};
  };

  return {
    openApp,
    stopPreview: async () => {
      await browser.close();
      await stopServer();
    },
  };
};
