import fc from 'fast-check';
import {validateCredentials} from '../../src/domain/credentials';
import {MODES} from '../../src/domain/modes';
import {
  parseStateReply,
  parseStatusNotification,
} from '../../src/transport/messages';
import {createTestTransport} from './fixtures';

// The phone runs the `buffer` package. Jest would resolve Node's own module.
jest.mock('buffer', () => jest.requireActual('buffer/'));

fc.configureGlobal({seed: 20270106, numRuns: 300});
const FEW_RUNS = {numRuns: 40};
const MAX_REPLY_BYTES = 16000;

const toBase64 = value => Buffer.from(value).toString('base64');

const parseStatus = status =>
  parseStatusNotification(toBase64(JSON.stringify(status)));

const anyText = constraints => fc.string({unit: 'binary', ...constraints});

const octet = fc.nat(255);
const privateAddress = fc
  .oneof(
    fc.tuple(fc.constant(10), octet, octet, octet),
    fc.tuple(fc.constant(172), fc.integer({min: 16, max: 31}), octet, octet),
    fc.tuple(fc.constant(192), fc.constant(168), octet, octet),
  )
  .map(octets => octets.join('.'));

const validReply = fc.record(
  {
    on: fc.boolean(),
    brightness: fc.nat(100),
    mode: fc.constantFrom(...MODES),
    ambient: fc.nat(),
    fw: anyText({maxLength: 16}),
  },
  {requiredKeys: ['on', 'brightness', 'mode']},
);

describe('a state reply', () => {
  test('keeps every valid value', () =>
    fc.assert(
      fc.property(validReply, reply => {
        expect(parseStateReply(JSON.stringify(reply))).toEqual({
          isOn: reply.on,
          brightness: reply.brightness,
          mode: reply.mode,
          ambient: reply.ambient ?? null,
          firmware: reply.fw ?? null,
        });
      }),
    ));

  test('yields an integer brightness of 0-100 for any number', () =>
    fc.assert(
      fc.property(
        validReply,
        fc.double({noNaN: true, noDefaultInfinity: true}),
        (reply, value) => {
          const text = JSON.stringify({...reply, brightness: value});
          const {brightness} = parseStateReply(text);
          return (
            Number.isInteger(brightness) && brightness >= 0 && brightness <= 100
          );
        },
      ),
    ));

  test('is rejected if a field has another type', () =>
    fc.assert(
      fc.property(
        validReply,
        fc.nat(),
        fc.jsonValue(),
        (reply, index, value) => {
          const keys = Object.keys(reply);
          const key = keys[index % keys.length];
          fc.pre(value !== null && typeof value !== typeof reply[key]);
          const text = JSON.stringify({...reply, [key]: value});
          expect(parseStateReply(text)).toBeNull();
        },
      ),
    ));

  test('is rejected if it is truncated', () =>
    fc.assert(
      fc.property(validReply, fc.nat(), (reply, index) => {
        const text = JSON.stringify(reply);
        expect(parseStateReply(text.slice(0, index % text.length))).toBeNull();
      }),
    ));

  test('is rejected if it is unrelated text or JSON', () =>
    fc.assert(
      fc.property(fc.oneof(anyText(), fc.json()), text => {
        expect(parseStateReply(text)).toBeNull();
      }),
    ));
});

describe('the reply size', () => {
  /** A valid state of `byteCount` bytes, most of them in `character`. */
  const createPaddedReply = (byteCount, character) => {
    const characterCount = Math.floor(15000 / Buffer.byteLength(character));
    const text = JSON.stringify({
      on: true,
      brightness: 60,
      mode: 'manual',
      padding: character.repeat(characterCount),
    });
    return text + ' '.repeat(byteCount - Buffer.byteLength(text));
  };

  test('may be exactly 16 kB', async () => {
    const {pollLight} = await createTestTransport({
      device: {responseBody: createPaddedReply(MAX_REPLY_BYTES, 'é')},
    });

    expect(await pollLight()).toMatchObject({connection: 'wifi'});
  });

  test('above 16 kB is rejected without being parsed', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({min: MAX_REPLY_BYTES + 1, max: 2 * MAX_REPLY_BYTES}),
        fc.constantFrom('a', 'é', '💡'),
        fc.boolean(),
        async (byteCount, character, hasContentLength) => {
          const responseBody = createPaddedReply(byteCount, character);
          const {pollLight, fetch, simulator} = await createTestTransport({
            device: {responseBody},
          });
          fetch.mockImplementation(async (...args) => ({
            ...(await simulator.fetch(...args)),
            ...(!hasContentLength && {headers: new Headers()}),
          }));
          const parseJson = jest.spyOn(JSON, 'parse');

          const error = await pollLight().catch(rejection => rejection);
          const parsedTexts = parseJson.mock.calls.map(([text]) => text);
          parseJson.mockRestore();

          expect(error.reason).toBe('unreachable');
          expect(parsedTexts).not.toContain(responseBody);
        },
      ),
      FEW_RUNS,
    ));
});

describe('a status notification', () => {
  const INVALID_REPLY = {errorReason: 'invalid_reply'};

  test('yields any private address', () =>
    fc.assert(
      fc.property(privateAddress, ip => {
        expect(parseStatus({state: 'joined', ip})).toEqual({ipAddress: ip});
      }),
    ));

  test('yields no other address', () => {
    const otherAddress = fc.oneof(
      fc
        .ipV4()
        .filter(ip => !/^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./.test(ip)),
      fc.ipV6(),
      fc.domain(),
      fc.jsonValue(),
      fc
        .tuple(privateAddress, fc.constantFrom(':80', '/', '@a', '.a', '\n'))
        .map(parts => parts.join('')),
      privateAddress.map(ip => `0${ip}`),
    );
    fc.assert(
      fc.property(otherAddress, ip => {
        expect(parseStatus({state: 'joined', ip})).toEqual(INVALID_REPLY);
      }),
    );
  });

  test('maps an unlisted error reason to unknown', () =>
    fc.assert(
      fc.property(fc.jsonValue(), reason => {
        expect(parseStatus({state: 'error', reason})).toEqual({
          errorReason: 'unknown',
        });
      }),
    ));

  test('is invalid if its state is not a string', () =>
    fc.assert(
      fc.property(fc.jsonValue(), state => {
        fc.pre(typeof state !== 'string');
        expect(parseStatus({state})).toEqual(INVALID_REPLY);
      }),
      {examples: [[{toString: {}}]]},
    ));

  test('is invalid if it is truncated', () =>
    fc.assert(
      fc.property(privateAddress, fc.nat(), (ip, index) => {
        const text = JSON.stringify({state: 'joined', ip});
        const value = toBase64(text.slice(0, index % text.length));
        expect(parseStatusNotification(value)).toEqual(INVALID_REPLY);
      }),
    ));

  test('is invalid if it is unrelated bytes or not base64', () =>
    fc.assert(
      fc.property(
        fc.oneof(
          fc.uint8Array().map(toBase64),
          fc.json().map(toBase64),
          anyText(),
        ),
        value => {
          expect(parseStatusNotification(value)).toEqual(INVALID_REPLY);
        },
      ),
    ));
});

test('valid credentials reach the light unchanged', () => {
  const unit = fc.oneof(
    anyText({minLength: 1, maxLength: 1}),
    fc.constantFrom(...'"\\ /\té’💡'),
  );
  const validCredentials = fc
    .record({
      ssid: fc.string({unit, minLength: 1}),
      password: fc.oneof(
        fc.constant(''),
        fc.string({unit, minLength: 8, maxLength: 63, size: 'max'}),
      ),
    })
    .filter(credentials => validateCredentials(credentials) === null);

  return fc.assert(
    fc.asyncProperty(validCredentials, async credentials => {
      const {simulator, provisionLight} = await createTestTransport({
        device: {ssid: null, joinDelayMs: 0},
      });
      // The access point accepts only identical credentials.
      simulator.updateAccessPoint(credentials);

      expect(await provisionLight(credentials)).toHaveProperty('ipAddress');
    }),
    FEW_RUNS,
  );
});
