import assert from 'node:assert/strict';
import {after, afterEach} from 'node:test';
import {startPreview} from './preview.mjs';

// Importing this module gives a test file one preview, started on first use.

let previewPromise = null;
const openedApps = [];

/**
 * Opens the app for the current test, which fails if the page logs an error or
 * a warning. A test removes the entries that it expects from `problems`.
 */
export const openApp = async options => {
  previewPromise ??= startPreview();
  const app = await (await previewPromise).openApp(options);
  openedApps.push(app);
  return app;
};

afterEach(async () => {
  const apps = openedApps.splice(0);
  const problems = apps.flatMap(app => app.problems);
  await Promise.all(apps.map(app => app.page.close()));
  assert.deepEqual(problems, [], `The page logged:\n${problems.join('\n')}`);
});

after(async () => {
  await (await previewPromise)?.stopPreview();
});
