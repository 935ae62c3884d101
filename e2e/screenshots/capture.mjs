// Usage: npm run screenshots [-- FILTER]
// Writes build/screenshots/DEVICE-THEME/STATE.png. FILTER is a regular expression
// for "DEVICE/STATE", such as "wifi" or "small/home", or "docs" for the images
// of docs/images alone.
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {PHONE_VIEWPORT, startPreview} from '../support/preview.mjs';
import {captureDocImages, DOC_STATE_NAMES} from './docImages.mjs';
import {createStateOpener} from './stateDriver.mjs';
import {STATES} from './states/index.mjs';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../build/screenshots', import.meta.url),
);
const THEMES = ['light', 'dark'];
const DEVICES = [
  {
    name: 'regular',
    viewport: PHONE_VIEWPORT,
    query: {insets: 1},
    themes: THEMES,
  },
  {name: 'small', viewport: {width: 320, height: 568}, themes: THEMES},
  {
    name: 'large-text',
    viewport: {width: 360, height: 740},
    query: {fontScale: 2},
    themes: ['light'],
  },
];
// Covers a screen transition and a sheet's animation.
const SETTLE_MS = 700;
const THEME_SETTLE_MS = 250;

const filter = process.argv[2];
const pattern = new RegExp(
  filter === 'docs'
    ? `^regular/(${DOC_STATE_NAMES.join('|')})$`
    : (filter ?? ''),
);

const captureDevice = async (preview, {name, themes, ...openOptions}) => {
  const states = STATES.filter(state => pattern.test(`${name}/${state.name}`));
  if (states.length === 0) {
    return;
  }
  const app = await preview.openApp(openOptions);
  const openState = await createStateOpener(app);

  const captureState = async state => {
    await app.page.emulateMedia({colorScheme: themes[0]});
    await openState(state);
    await app.page.waitForTimeout(SETTLE_MS);
    for (const colorScheme of themes) {
      await app.page.emulateMedia({colorScheme});
      await app.page.waitForTimeout(THEME_SETTLE_MS);
      await app.page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          `${name}-${colorScheme}`,
          `${state.name}.png`,
        ),
      });
    }
  };

  for (const state of states) {
    await captureState(state).catch(error => app.problems.push(error.message));
    const problems = app.problems.splice(0);
    console.log([`${name}/${state.name}`, ...problems].join('\n  '));
    if (problems.length > 0) {
      process.exitCode = 1;
    }
  }
  await app.page.close();
};

const preview = await startPreview();
try {
  await Promise.all(DEVICES.map(device => captureDevice(preview, device)));
  if (filter === undefined || filter === 'docs') {
    await captureDocImages(preview, OUTPUT_DIRECTORY);
  }
} finally {
  await preview.stopPreview();
}
