import {TargetCard} from '../../src/components/home/TargetCard';

const spies = [];

afterEach(() => spies.splice(0).forEach(spy => spy.mockRestore()));

const spyOnMethod = (object, methodName) => {
  const spy = jest.spyOn(object, methodName);
  spies.push(spy);
  return spy;
};

/** Returns a spy with one call per card render. Call it before the App mounts. */
export const spyOnCardRenders = () => spyOnMethod(TargetCard, 'type');

/** Returns a spy with one call per transaction. */
export const spyOnTransactions = realm => spyOnMethod(realm, 'write');
