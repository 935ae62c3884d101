import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pressButton} from './support/controls.mjs';
import {openApp} from './support/index.mjs';

const WIDE_VIEWPORT = {width: 1280, height: 900};
// The 15 s until a light shows offline, with a margin for a slow machine.
const OFFLINE_TIMEOUT_MS = 60000;

// `root` is the page or, in a wide window, the frame that holds the app.
const addLight = async (root, password) => {
  await pressButton(root, 'Add light');
  await pressButton(root, /Strong signal/);
  await root.getByLabel('Password', {exact: true}).fill(password);
  await pressButton(root, 'Send');
  await root.getByLabel('Name', {exact: true}).fill('Hall');
  await pressButton(root, 'Save');
  await pressButton(root, /^Hall,.*Wi-Fi/);
};

/** Drags from the middle of the slider to `fraction` of its width. */
const dragSlider = async (page, root, fraction) => {
  const slider = root.getByRole('slider', {name: 'Brightness'});
  // `hover` waits for the end of the screen's transition.
  await slider.hover();
  const {x, y, width, height} = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, {steps: 10});
  await page.mouse.up();
  return Number(await slider.getAttribute('aria-valuenow'));
};

const waitForConnection = (root, label) =>
  root
    .getByText(new RegExp(`^${label} · 192\\.168\\.`))
    .waitFor({timeout: OFFLINE_TIMEOUT_MS});

const assertOffline = async root => {
  await waitForConnection(root, 'Offline');
  assert.ok(await root.getByRole('button', {name: '80%'}).isDisabled());
};

test('adds a light, dims it, and follows it to Bluetooth and offline', async () => {
  const {page, simulator, getDeviceId, updateLight, waitForLight} =
    await openApp();
  await addLight(page, (await simulator.getAccessPoint()).password);

  const level = await dragSlider(page, page, 0.25);
  assert.ok(level > 10 && level < 40, `Unexpected level=${level}`);
  await waitForLight('Hall', light => light.on && light.brightness === level);

  await updateLight('Hall', {isWifiReachable: false});
  await waitForConnection(page, 'Bluetooth');
  await pressButton(page, '80%');
  await waitForLight('Hall', light => light.brightness === 80);
  const requests = await simulator.getRequests(await getDeviceId('Hall'));
  assert.equal(requests.at(-1).transport, 'ble');

  await updateLight('Hall', {isBleReachable: false});
  await assertOffline(page);
});

test('the panel alone is enough to add, dim and disconnect a light', async () => {
  const {page} = await openApp({viewport: WIDE_VIEWPORT});
  const phone = page.frameLocator('iframe[title="Duskline"]');
  const router = page.getByRole('region', {name: 'Router'});
  const light = page.getByRole('region', {name: 'Hall'});
  await addLight(phone, await router.getByLabel('Password').inputValue());

  const level = await dragSlider(page, phone, 0.25);
  await light.getByText(`${level}%`, {exact: true}).waitFor();

  await light.getByRole('switch', {name: 'Wi-Fi'}).click();
  await waitForConnection(phone, 'Bluetooth');
  await pressButton(phone, '80%');
  await light.getByText('80%', {exact: true}).waitFor();

  await light.getByRole('switch', {name: 'Bluetooth', exact: true}).click();
  await assertOffline(phone);
});
