import PQueue from 'p-queue';
import {createBleConnection} from './bleConnection';
import {createUnreachableError} from './errors';
import {addListener, emitEvent} from './events';

const MAX_CONNECTION_COUNT = 3;
// A connected light stops advertising, so another phone cannot reach it.
const IDLE_TIMEOUT_MS = 15000;

/**
 * Shares at most MAX_CONNECTION_COUNT connections among all lights. Subscribers
 * receive {type: 'status', deviceId, status} and {type: 'close', deviceId,
 * wasHealthy}.
 */
export const createBlePool = adapter => {
  const taskQueue = new PQueue({concurrency: MAX_CONNECTION_COUNT});
  // Android runs one attempt at a time and counts the wait against its timeout,
  // so an attempt behind an absent light would expire before it starts.
  const attemptQueue = new PQueue({concurrency: 1});
  // Ordered from least to most recently used.
  const entries = new Map();
  // The deviceId of each task that waits in `taskQueue`.
  const waitingDeviceIds = [];
  const listeners = new Set();
  let allReleased = Promise.resolve();
  let isKeepingIdle = false;

  const getIdleEntries = () =>
    [...entries.values()].filter(entry => entry.taskCount === 0);

  const createEntry = deviceId => {
    if (entries.size >= MAX_CONNECTION_COUNT) {
      // The queue's concurrency guarantees an idle entry.
      getIdleEntries()[0].connection.closeConnection();
    }
    const entry = {taskCount: 0, idleTimer: null};
    entry.connection = createBleConnection({
      manager: adapter.getManager(),
      attemptQueue,
      deviceId,
      onStatus: status =>
        emitEvent(listeners, {type: 'status', deviceId, status}),
      onClose: ({released, wasHealthy}) => {
        clearTimeout(entry.idleTimer);
        entries.delete(deviceId);
        allReleased = allReleased.then(() => released);
        emitEvent(listeners, {type: 'close', deviceId, wasHealthy});
      },
    });
    return entry;
  };

  const acquireEntry = deviceId => {
    const entry = entries.get(deviceId) ?? createEntry(deviceId);
    entries.delete(deviceId);
    entries.set(deviceId, entry);
    clearTimeout(entry.idleTimer);
    entry.taskCount += 1;
    return entry;
  };

  const releaseEntry = entry => {
    entry.taskCount -= 1;
    if (entry.taskCount > 0 || !entry.connection.isOpen()) {
      return;
    }
    if (isKeepingIdle) {
      entry.idleTimer = setTimeout(
        entry.connection.closeConnection,
        IDLE_TIMEOUT_MS,
      );
    } else {
      entry.connection.closeConnection();
    }
  };

  const runTask = async (deviceId, task, signal) => {
    if (signal.aborted || !adapter.isReady()) {
      throw createUnreachableError(
        `Connecting to deviceId=${deviceId} was cancelled`,
      );
    }
    const entry = acquireEntry(deviceId);
    const {connection} = entry;
    const closeOnAbort = () => connection.closeConnection();
    signal.addEventListener('abort', closeOnAbort);
    try {
      if (!connection.isOpen()) {
        await allReleased;
        await connection.openConnection();
      }
      return await task(connection);
    } finally {
      signal.removeEventListener('abort', closeOnAbort);
      releaseEntry(entry);
    }
  };

  /** Runs `task(connection)` once a connection to `deviceId` is open. */
  const runWithConnection = (deviceId, task, signal) => {
    waitingDeviceIds.push(deviceId);
    const startTask = () => {
      waitingDeviceIds.splice(waitingDeviceIds.indexOf(deviceId), 1);
      return runTask(deviceId, task, signal);
    };
    return taskQueue.add(startTask, {id: deviceId});
  };

  /** Moves a waiting task of `deviceId`, if there is one, ahead of the others. */
  const prioritizeDevice = deviceId => {
    if (waitingDeviceIds.includes(deviceId)) {
      taskQueue.setPriority(deviceId, 1);
    }
  };

  /** While `value` is false, a connection closes as soon as it is idle. */
  const setKeepingIdle = value => {
    isKeepingIdle = value;
    if (!value) {
      getIdleEntries().forEach(entry => entry.connection.closeConnection());
    }
  };

  adapter.subscribeToReadiness(() =>
    [...entries.values()].forEach(entry =>
      entry.connection.closeConnection({hasFailed: true}),
    ),
  );

  return {
    prioritizeDevice,
    runWithConnection,
    setKeepingIdle,
    isConnected: deviceId =>
      entries.get(deviceId)?.connection.isConnected() ?? false,
    closeConnection: deviceId =>
      entries.get(deviceId)?.connection.closeConnection(),
    subscribeToEvents: listener => addListener(listeners, listener),
  };
};
