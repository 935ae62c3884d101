/**
 * The only error that the transport throws. It never wraps a Bluetooth error,
 * because that can contain the written value, including a password.
 *
 * `reason` for a command or poll: 'unreachable' (no valid answer) or 'refused'.
 * For a scan: 'scan_failed'. For provisioning also: 'auth', 'not_found',
 * 'timeout', 'disconnected', 'invalid_reply', 'unknown' or 'cancelled'.
 */
export class TransportError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'TransportError';
    this.reason = reason;
  }
}

export const createUnreachableError = message =>
  new TransportError('unreachable', message);
