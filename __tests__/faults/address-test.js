import {screen} from '@testing-library/react-native';
import {openCard, pressButton, toggleSwitch} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  openDeskLamp,
  openWifiSetup,
  POLL_MS,
  sendCredentials,
  typeCorrectPassword,
} from '../support/setup';

describe("when the light's address answers with another device's page", () => {
  const openWithForeignPage = async () => {
    const app = await openDeskLamp();
    await app.updateLight('Desk lamp', {responseBody: '<html>Printer</html>'});
    await advanceTime(2 * POLL_MS);
    return app;
  };

  test('the light shows as on Bluetooth', async () => {
    await openWithForeignPage();

    expect(screen.getByText(/^Bluetooth · /)).toBeOnTheScreen();
  });

  test('a command goes over Bluetooth alone', async () => {
    const app = await openWithForeignPage();

    await pressButton('80%');

    expect(app.getWrites('Desk lamp')).toMatchObject([
      {transport: 'ble', body: {brightness: 80}},
    ]);
  });

  test('the address receives no write even if Bluetooth fails', async () => {
    const app = await openWithForeignPage();
    await app.updateLight('Desk lamp', {isBleReachable: false});

    await pressButton('80%');
    await advanceTime(2 * POLL_MS);

    expect(app.getWrites('Desk lamp')).toEqual([]);
  });
});

describe("when a new light receives a saved light's old address", () => {
  const addLightAtOldAddress = async () => {
    const app = await openWifiSetup({lights: [{name: 'Desk lamp'}]});
    await app.updateNewDevice({ipAddress: app.getLight('Desk lamp').ipAddress});
    typeCorrectPassword(app);
    await sendCredentials();
    await pressButton('Save');
    return app;
  };

  const expectOnlyDeskLampOn = app => {
    expect(app.getNewDevice()).toMatchObject({isOnWifi: true, on: false});
    expect(app.getLight('Desk lamp').on).toBe(true);
  };

  test("the saved light's commands do not reach the new one", async () => {
    const app = await addLightAtOldAddress();

    await toggleSwitch('Desk lamp power');

    expectOnlyDeskLampOn(app);
  });

  test('they do not reach it after a restart either', async () => {
    const app = await addLightAtOldAddress();
    await app.restartApp();

    await openCard('Desk lamp');
    await pressButton('80%');

    expectOnlyDeskLampOn(app);
  });
});
