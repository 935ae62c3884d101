import {setTimeout as sleep} from 'node:timers/promises';

// Wednesday evening, so that no state depends on when it is opened.
const START_TIME = new Date(2027, 0, 6, 19, 30);
const POLL_INTERVAL_MS = 50;
const SKIP_STEP_MS = 1500;
const SKIP_TIMEOUT_MS = 30000;

/** Skips the page's clock ahead until the number of matches of `text` passes `predicate`. */
const skipUntil = async (page, text, predicate) => {
  const deadlineMs = Date.now() + SKIP_TIMEOUT_MS;
  while (!predicate(await page.getByText(text).count())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out waiting for ${predicate} on text=${text}`);
    }
    await sleep(POLL_INTERVAL_MS);
    await page.clock.fastForward(SKIP_STEP_MS);
  }
};

const createActions = app => ({
  ...app,
  pressControl: (name, role = 'button') =>
    app.page.getByRole(role, {name, exact: true}).last().click(),
  skipUntilText: text => skipUntil(app.page, text, count => count > 0),
});

/**
 * Takes over the clock of `app` (a result of `openApp`), and returns the function
 * that brings it into one of STATES. Every state reuses the page.
 */
export const createStateOpener = async app => {
  const actions = createActions(app);
  await app.page.clock.install({time: START_TIME});
  await app.page.clock.resume();

  return async ({launch, steps}) => {
    await app.page.evaluate(
      options => window.preview.loadHome(options),
      launch,
    );
    await app.page.getByRole('heading').first().waitFor();
    await skipUntil(app.page, 'Connecting…', count => count === 0);
    for (const runStep of steps) {
      await runStep(actions);
    }
    await app.page.mouse.move(0, 0);
  };
};
