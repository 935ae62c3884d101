import {AppState} from 'react-native';
import {subscribeToActivity} from '../../src/native/appState';

const subscribeListener = () => {
  AppState.addEventListener.mockClear();
  const listener = jest.fn();
  const unsubscribe = subscribeToActivity(listener);
  const {calls, results} = AppState.addEventListener.mock;
  const [, emitState] = calls.find(([eventName]) => eventName === 'change');
  return {listener, unsubscribe, emitState, subscription: results[0].value};
};

test('subscribing does not call the listener', () => {
  const {listener} = subscribeListener();

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['active', true],
  ['background', false],
])('the state %s reports isActive %s', (state, expected) => {
  const {listener, emitState} = subscribeListener();

  emitState(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test("iOS's inactive state is ignored", () => {
  const {listener, emitState} = subscribeListener();

  emitState('inactive');

  expect(listener).not.toHaveBeenCalled();
});

test('unsubscribing removes the AppState subscription', () => {
  const {unsubscribe, subscription} = subscribeListener();

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
