import {Buffer} from 'buffer';
import ipaddr from 'ipaddr.js';
import attempt from 'lodash/attempt';
import {
  boolean,
  enums,
  is,
  nullable,
  number,
  optional,
  size,
  string,
  type,
} from 'superstruct';
import {clampBrightness} from '../domain/brightness';
import {MODES} from '../domain/modes';

// A message is {method, path, body}. Bluetooth carries the bare `body`.

export const GET_STATE_MESSAGE = {method: 'GET', path: '/state'};

export const FORGET_MESSAGE = {
  method: 'POST',
  path: '/state',
  body: {forget: true},
};

export const createStateMessage = ({isOn, brightness}) => ({
  method: 'POST',
  path: '/state',
  body: {on: isOn, brightness},
});

export const isStateMessage = message => message.path === '/state';

export const createSchedulesMessage = body => ({
  method: 'PUT',
  path: '/schedules',
  body,
});

export const createAutoMessage = body => ({method: 'PUT', path: '/auto', body});

const JOIN_ERROR_REASONS = ['auth', 'not_found', 'timeout'];
const MAX_FIRMWARE_LENGTH = 64;

const StateReply = type({
  on: boolean(),
  brightness: number(),
  mode: enums(MODES),
  ambient: optional(nullable(number())),
  fw: optional(nullable(size(string(), 0, MAX_FIRMWARE_LENGTH))),
});

const StatusNotification = type({state: string()});

// Invalid JSON yields an Error object, which matches no message.
const parseJson = text => attempt(JSON.parse, text);

// Superstruct throws while it describes a value such as {"toString": {}}.
const matchesStruct = (value, struct) => attempt(is, value, struct) === true;

export const isPrivateAddress = value =>
  typeof value === 'string' &&
  ipaddr.IPv4.isValidFourPartDecimal(value) &&
  ipaddr.IPv4.parse(value).range() === 'private';

/** Returns the state in the body of `GET /state`, or null if it is invalid. */
export const parseStateReply = text => {
  const reply = parseJson(text);
  if (!matchesStruct(reply, StateReply)) {
    return null;
  }
  return {
    isOn: reply.on,
    brightness: clampBrightness(reply.brightness),
    mode: reply.mode,
    ambient: Number.isFinite(reply.ambient) ? reply.ambient : null,
    firmware: reply.fw ?? null,
  };
};

/**
 * Returns {ipAddress} or {errorReason} for a base64 `status` value, or null for
 * a state that ends no join, such as a progress report.
 */
export const parseStatusNotification = base64 => {
  const status = parseJson(Buffer.from(base64, 'base64').toString());
  if (!matchesStruct(status, StatusNotification)) {
    return {errorReason: 'invalid_reply'};
  }
  if (status.state === 'joined') {
    return isPrivateAddress(status.ip)
      ? {ipAddress: status.ip}
      : {errorReason: 'invalid_reply'};
  }
  if (status.state === 'error') {
    const isKnown = JOIN_ERROR_REASONS.includes(status.reason);
    return {errorReason: isKnown ? status.reason : 'unknown'};
  }
  return null;
};

export const encodeJson = value => Buffer.from(JSON.stringify(value));
