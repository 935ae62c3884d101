import {Buffer} from 'buffer';
import {inspect} from 'node:util';
import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/actions';
import {advanceTime, launchApp} from '../support/app';
import {
  JOIN_MS,
  openChangeWifi,
  openReprovisioning,
  openWifiSetup,
  sendCredentials,
  typeCorrectPassword,
} from '../support/setup';

const mockHistory = {actions: [], states: [], routes: []};

jest.mock('@reduxjs/toolkit', () => {
  const toolkit = jest.requireActual('@reduxjs/toolkit');
  const recordReducer = reducer => (state, action) => {
    const nextState = reducer(state, action);
    mockHistory.actions.push(action);
    mockHistory.states.push(nextState);
    return nextState;
  };
  return {
    ...toolkit,
    configureStore: options =>
      toolkit.configureStore({
        ...options,
        reducer: recordReducer(options.reducer),
      }),
  };
});

jest.mock('../../src/components/common/ScreenBoundary', () => {
  const {ScreenBoundary} = jest.requireActual(
    '../../src/components/common/ScreenBoundary',
  );
  return {
    ScreenBoundary: props => {
      mockHistory.routes.push(props.route);
      return <ScreenBoundary {...props} />;
    },
  };
});

const LOG_METHODS = ['debug', 'error', 'info', 'log', 'warn'];
const UNLIMITED = {depth: null, maxArrayLength: null, maxStringLength: null};

const addLight = async () => {
  const app = await openWifiSetup();
  typeCorrectPassword(app);
  await sendCredentials();
  await pressButton('Save');
  expect(app.readRecords('Light')).toHaveLength(1);
  return app;
};

const failReprovisioning = async () => {
  const app = await openReprovisioning({device: {isBleWriteRefused: true}});
  typeCorrectPassword(app);
  await sendCredentials();
  expect(screen.getByText(/^Couldn’t connect/)).toBeVisible();
  return app;
};

const changeWifi = async () => {
  const app = await launchApp({
    lights: [{}, {device: {isBleWriteRefused: true}}],
  });
  await openChangeWifi();
  typeCorrectPassword(app);
  await sendCredentials('Send to 2 lights');
  await advanceTime(JOIN_MS);
  expect(screen.getByText('1 of 2 joined')).toBeVisible();
  return app;
};

afterEach(() => {
  Object.values(mockHistory).forEach(entries => entries.splice(0));
});

test.each([
  ['adding a light', addLight],
  ['a failed re-provisioning', failReprovisioning],
  ['Change Wi-Fi', changeWifi],
])('%s leaves the password in no store, route or log', async (_, runFlow) => {
  const logSpies = LOG_METHODS.map(name => jest.spyOn(console, name));
  const app = await runFlow();
  const {ssid, password} = app.simulator.getAccessPoint();
  const provisionValue = Buffer.from(
    JSON.stringify({ssid, pass: password}),
  ).toString('base64');
  const sources = {
    ...mockHistory,
    realm: app.realm.schema
      .filter(({embedded}) => !embedded)
      .map(({name}) => app.readRecords(name)),
    logs: logSpies.map(spy => spy.mock.calls),
  };
  const findSources = text =>
    Object.keys(sources).filter(name =>
      inspect(sources[name], UNLIMITED).includes(text),
    );

  // The SSID proves that the search reads what the flow recorded.
  expect(findSources(ssid)).toEqual(
    expect.arrayContaining(['actions', 'states', 'realm']),
  );
  expect(findSources('home')).toContain('routes');
  expect(findSources(password)).toEqual([]);
  expect(findSources(provisionValue)).toEqual([]);
});
