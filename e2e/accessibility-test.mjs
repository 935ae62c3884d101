import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import axe from 'axe-core';
import {createStateOpener} from './screenshots/stateDriver.mjs';
import {STATES} from './screenshots/states/index.mjs';
import {PHONE_VIEWPORT, startPreview} from './support/preview.mjs';

const FAILING_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_SIZE = 48;

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  rules: {
    // These concern a browser's keyboard focus, which a phone does not have.
    'aria-hidden-focus': {enabled: false},
    'scrollable-region-focusable': {enabled: false},
  },
};

const CONTROL_SELECTOR = ['button', 'checkbox', 'menuitem', 'radio', 'slider']
  .map(role => `[role=${role}]`)
  .join();

let preview;
let page;
let openState;

before(async () => {
  preview = await startPreview();
  // With reduced motion, no check meets a transition halfway.
  const app = await preview.openApp({reducedMotion: 'reduce'});
  page = app.page;
  openState = await createStateOpener(app);
  await page.addScriptTag({content: axe.source});
});

after(() => preview?.stopPreview());

const findViolations = async () => {
  const violations = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
};

const findSmallTargets = () =>
  page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements
        .filter(
          element =>
            element.checkVisibility() && !element.closest('[aria-hidden=true]'),
        )
        .filter(
          element =>
            Math.min(element.offsetWidth, element.offsetHeight) < minSize,
        )
        .map(
          element =>
            `target-size: ${element.ariaLabel ?? element.textContent} is ${element.offsetWidth}x${element.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );

// The long-name states repeat the screens of the others.
for (const state of STATES.filter(({name}) => !name.startsWith('long-'))) {
  test(`${state.name} has no serious accessibility violation`, async () => {
    await openState(state);
    assert.deepEqual(
      [...(await findViolations()), ...(await findSmallTargets())],
      [],
    );
  });
}

// About what the keyboard leaves of a small phone.
const SHORT_VIEWPORT = {width: 320, height: 400};

for (const [stateName, text] of [
  ['wifi-invalid', 'A Wi-Fi password has'],
  ['wifi-progress', 'Up to'],
  ['name-new-zone-error', 'Enter a name'],
]) {
  test(`${stateName} scrolls "${text}" into a short viewport`, async context => {
    await page.setViewportSize(SHORT_VIEWPORT);
    context.after(() => page.setViewportSize(PHONE_VIEWPORT));

    await openState(STATES.find(({name}) => name === stateName));

    await page.waitForFunction(
      element => {
        const {left, bottom} = element.getBoundingClientRect();
        return element.contains(
          document.elementFromPoint(left + 1, bottom - 1),
        );
      },
      await page.getByText(text).elementHandle(),
    );
  });
}
