import noop from 'lodash/noop';
import PQueue from 'p-queue';
import {createUnreachableError} from './errors';
import {waitForDelay} from './events';
import {COMMAND_UUID} from './gatt';
import {createStateMessage, isStateMessage} from './messages';
import {isRecent} from './timestamps';

const ADVERTISEMENT_TIMEOUT_MS = 2000;
const POLL_DEFERRAL_MS = 100;
// A failing connection attempt blocks those of all other lights for seconds, so
// settings wait after MAX_BLE_FAILURE_COUNT consecutive failures.
const MAX_BLE_FAILURE_COUNT = 2;
const SETTINGS_BACKOFF_MS = 30000;

/**
 * Transport selection for one light: Wi-Fi if it answers, otherwise Bluetooth
 * if the light is in range. One write runs at a time across both transports, and
 * a state goes ahead of waiting settings.
 */
export const createLightChannel = ({light, wifi, ble, signal}) => {
  const {deviceId} = light;
  const {pool, presence} = ble;
  const writeQueue = new PQueue({concurrency: 1});
  let isWifiFailing = false;
  let waitingCommand = null;
  let activeRead = null;
  let bleFailureCount = 0;
  let bleFailedAtMs = 0;

  const setWifiFailing = value => {
    isWifiFailing = value;
    // After a release, the light's tracking belongs to its next channel.
    if (!signal.aborted) {
      presence.setTracked(deviceId, value);
    }
  };

  const runOverWifi = async sendRequest => {
    try {
      const reply = await sendRequest();
      setWifiFailing(false);
      return reply;
    } catch (error) {
      setWifiFailing(error.reason === 'unreachable');
      throw error;
    }
  };

  const isOnBluetooth = () => isWifiFailing && presence.isInRange(deviceId);

  const readOverWifi = () => {
    activeRead ??= runOverWifi(wifi.readState).finally(() => {
      activeRead = null;
    });
    return activeRead;
  };

  const writeOverWifi = async message => {
    // Sharing this read with the polls keeps it from delaying "offline".
    if (isWifiFailing) {
      await readOverWifi();
    }
    await runOverWifi(() => wifi.writeMessage(message));
  };

  const requireAdvertisement = abortSignal =>
    presence.waitUntilInRange(deviceId, {
      timeoutMs: ADVERTISEMENT_TIMEOUT_MS,
      signal: abortSignal,
    });

  const writeOverBluetooth = async message => {
    await requireAdvertisement(signal);
    const writeCommand = connection => {
      bleFailureCount = 0;
      return connection.writeJson(COMMAND_UUID, message.body);
    };
    const delivery = pool.runWithConnection(deviceId, writeCommand, signal);
    if (isStateMessage(message)) {
      pool.prioritizeDevice(deviceId);
    }
    try {
      await delivery;
    } catch (error) {
      bleFailureCount += 1;
      bleFailedAtMs = Date.now();
      throw error;
    }
  };

  const isBackingOff = () =>
    isWifiFailing &&
    bleFailureCount >= MAX_BLE_FAILURE_COUNT &&
    isRecent(bleFailedAtMs, SETTINGS_BACKOFF_MS);

  /** Resolves true once Wi-Fi answers or the light advertises, else false. */
  const probeTransports = async () => {
    const controller = new AbortController();
    const abortProbe = () => controller.abort();
    signal.addEventListener('abort', abortProbe);
    const isReachable = await Promise.any([
      readOverWifi(),
      requireAdvertisement(controller.signal),
    ]).then(
      () => true,
      () => false,
    );
    signal.removeEventListener('abort', abortProbe);
    abortProbe();
    return isReachable;
  };

  /**
   * Calls `getMessage` as late as possible, so that it can be the newest. A
   * message for which `isReplaced()` is true gets no second attempt.
   */
  const deliverMessage = async (getMessage, isReplaced = () => false) => {
    // The poll in flight holds the HTTP slot, and tells whether Wi-Fi answers.
    if (activeRead && !isWifiFailing) {
      await activeRead.catch(noop);
    }
    const isReachable =
      !isWifiFailing ||
      isOnBluetooth() ||
      (!signal.aborted && (await probeTransports()));
    const message = getMessage();
    if (!isReachable) {
      throw createUnreachableError(`deviceId=${deviceId} has no transport`);
    }
    const [writePreferred, writeFallback] = isWifiFailing
      ? [writeOverBluetooth, writeOverWifi]
      : [writeOverWifi, writeOverBluetooth];
    try {
      await writePreferred(message);
    } catch (error) {
      if (error.reason === 'refused' || isReplaced()) {
        throw error;
      }
      await writeFallback(message);
    }
  };

  const writeMessage = message =>
    writeQueue.add(() => deliverMessage(() => message));

  const writeSettings = async message => {
    if (isBackingOff()) {
      throw createUnreachableError(
        `deviceId=${deviceId} has bleFailureCount=${bleFailureCount}`,
      );
    }
    await writeMessage(message);
  };

  const takeWaitingMessage = () => {
    const {state} = waitingCommand;
    waitingCommand = null;
    return createStateMessage(state);
  };

  /**
   * Resolves with {isSuperseded}. At most one state waits behind the write in
   * flight; a newer state replaces it, and both settle with the one write.
   */
  const writeState = async state => {
    const command = waitingCommand ?? {};
    command.state = state;
    // The state waits for this light's write, so that must not wait for others.
    pool.prioritizeDevice(deviceId);
    if (!waitingCommand) {
      waitingCommand = command;
      command.delivery = writeQueue.add(
        () => deliverMessage(takeWaitingMessage, () => waitingCommand !== null),
        {priority: 1},
      );
    }
    await command.delivery;
    return {isSuperseded: command.state !== state};
  };

  /**
   * Yields to writes for as long as the light acknowledges them. If one times
   * out, the read fails with it, so that the wait does not delay "offline".
   */
  const readAfterWrites = async () => {
    while (writeQueue.pending > 0 && wifi.isVerified() && !signal.aborted) {
      await waitForDelay(POLL_DEFERRAL_MS, signal);
      if (isWifiFailing) {
        throw createUnreachableError(`A write to deviceId=${deviceId} failed`);
      }
    }
    return readOverWifi();
  };

  /** Resolves with {connection, state}. Bluetooth has no read: `state` is null. */
  const readState = async () => {
    try {
      return {connection: 'wifi', state: await readAfterWrites()};
    } catch (error) {
      if (signal.aborted || !isOnBluetooth()) {
        // A light that returns into range gets its settings at once.
        bleFailureCount = 0;
        throw error;
      }
      return {connection: 'ble', state: null};
    }
  };

  /** Connects ahead of a likely command. A failure is left to that command. */
  const prepareConnection = () => {
    if (isOnBluetooth()) {
      pool.runWithConnection(deviceId, noop, signal).catch(noop);
    }
  };

  setWifiFailing(light.connection === 'ble');

  return {
    prepareConnection,
    readState,
    setWifiFailing,
    writeMessage,
    writeSettings,
    writeState,
  };
};
