import {Buffer} from 'buffer';

export const JOIN_TIMEOUT_MS = 45000;

const MAX_SSID_BYTES = 32;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 63;

const validateSsid = ssid => {
  const byteCount = Buffer.byteLength(ssid);
  if (byteCount === 0) {
    return 'Enter the network name.';
  }
  return byteCount > MAX_SSID_BYTES
    ? `Too long: a network name holds ${MAX_SSID_BYTES} bytes and this has ${byteCount}. Accents and emoji take more than one.`
    : null;
};

// An empty password means an open network.
const validatePassword = password => {
  const {length} = [...password];
  const isValid =
    length === 0 ||
    (length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH);
  return isValid
    ? null
    : `A Wi-Fi password has ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters, and this has ${length}. Leave it empty for an open network.`;
};

/** Returns a message for each field, or null if both are valid. */
export const validateCredentials = ({ssid, password}) => {
  const errors = {
    ssid: validateSsid(ssid),
    password: validatePassword(password),
  };
  return errors.ssid || errors.password ? errors : null;
};

/** Credentials are never trimmed, so an outer space only gets a hint. */
export const getWhitespaceHint = value =>
  value === value.trim()
    ? null
    : 'This starts or ends with a space, which is sent as typed.';
