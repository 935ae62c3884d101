import ipaddr from 'ipaddr.js';
import {SCENARIOS, createHomeOfSize, seedHome} from '../../dev/scenarios';
import {createSimulator} from '../../dev/simulator/simulator';
import {REALM_CONFIG} from '../../src/realm/schemas';

let realm;

const seedTestHome = home => {
  const simulator = createSimulator();
  realm = new global.WasmRealm({...REALM_CONFIG, inMemory: true});
  return {simulator, ...seedHome(simulator, realm, home)};
};

afterEach(() => realm.close());

test('the home scenario has one light on Bluetooth and one offline', () => {
  seedTestHome(SCENARIOS.home);
  const lights = realm.objects('Light').filtered('connection != "wifi"');
  expect(lights.map(light => [light.name, light.connection]).sort()).toEqual([
    ['Garage', 'offline'],
    ['Porch', 'ble'],
  ]);
});

test("a zone's entries override a member's own", () => {
  const {simulator} = seedTestHome({
    zones: [{name: 'Hall', schedules: [{brightness: 10}]}],
    lights: [{zone: 'Hall', schedules: [{brightness: 90}]}],
  });
  expect(simulator.getDevices()[0].schedules).toMatchObject([{brightness: 10}]);
});

test("a zone's auto setting is copied to each member", () => {
  const {lights} = seedTestHome({
    zones: [{name: 'Hall', auto: {sensitivity: 'high'}}],
    lights: [{name: 'Lamp', zone: 'Hall'}],
  });
  const setting = realm.objectForPrimaryKey('AutoSetting', lights.Lamp.id);
  expect(setting.sensitivity).toBe('high');
});

test('the sync record acknowledges what the light holds', () => {
  const {simulator} = seedTestHome({lights: [{schedules: [{}]}]});
  expect(
    realm.objects('SyncRecord').map(record => record.acknowledgedPayload),
  ).toEqual([JSON.stringify(simulator.getDevices()[0].schedules)]);
});

test('the seeded output holds against auto mode', () => {
  const {simulator} = seedTestHome({lights: [{on: true, auto: {}}]});
  expect(simulator.getDevices()[0].on).toBe(true);
});

test('500 lights have distinct private addresses', () => {
  const {simulator} = seedTestHome(createHomeOfSize(500));
  const privateAddresses = simulator
    .getDevices()
    .map(device => device.ipAddress)
    .filter(ipAddress => ipaddr.parse(ipAddress).range() === 'private');
  expect(new Set(privateAddresses).size).toBe(500);
});
