import {Buffer} from 'buffer';
import {
  array,
  boolean,
  enums,
  integer,
  is,
  literal,
  nullable,
  object,
  refine,
  size,
  string,
  union,
} from 'superstruct';

// The bodies that the firmware accepts. `object` rejects unknown keys.

const Minute = size(integer(), 0, 1439);

const Entry = refine(
  object({
    days: size(integer(), 1, 127),
    start: Minute,
    end: Minute,
    brightness: size(integer(), 1, 100),
    enabled: boolean(),
  }),
  'distinctTimes',
  entry => entry.start !== entry.end,
);

const BODY_STRUCTS = {
  'GET /state': literal(null),
  'POST /state': union([
    object({on: boolean(), brightness: size(integer(), 0, 100)}),
    object({forget: literal(true)}),
  ]),
  'PUT /schedules': size(array(Entry), 0, 7),
  'PUT /auto': object({
    enabled: boolean(),
    sensitivity: enums(['low', 'medium', 'high']),
    durationMinutes: nullable(size(integer(), 60, 720)),
  }),
};

const Credentials = object({
  ssid: refine(
    size(string(), 1, 32),
    'byteLength',
    ssid => Buffer.byteLength(ssid) <= 32,
  ),
  pass: refine(string(), 'characterCount', pass => {
    const characterCount = [...pass].length;
    return (
      characterCount === 0 || (characterCount >= 8 && characterCount <= 63)
    );
  }),
});

/** Returns null when `text` is absent or is not JSON. */
export const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** Returns the status that the request's form earns: 200, 400 or 404. */
export const validateRequest = ({method, path, body}) => {
  const struct = BODY_STRUCTS[`${method} ${path}`];
  if (!struct) {
    return 404;
  }
  return is(body, struct) ? 200 : 400;
};

export const validateCredentials = body => is(body, Credentials);

/** Maps the body of a BLE command to the equivalent HTTP request. */
export const toEquivalentRequest = body => {
  if (Array.isArray(body)) {
    return {method: 'PUT', path: '/schedules', body};
  }
  return body?.enabled === undefined
    ? {method: 'POST', path: '/state', body}
    : {method: 'PUT', path: '/auto', body};
};
