import PQueue from 'p-queue';
import {createReportBuffer} from './reportBuffer';
import {selectIsIdentifying} from './selectors';

const POLL_INTERVAL_MS = 5000;
// After a first or second failure, so that "offline" shows within 12 s.
const RETRY_INTERVAL_MS = 2000;
const OFFLINE_FAILURE_COUNT = 3;
// Android runs 64 requests at once. The rest of them are left to commands.
const MAX_CONCURRENT_POLLS = 56;

/** Polls each light on its own timer, within MAX_CONCURRENT_POLLS. */
export const createPoller = ({dispatch, getState, lightTransport}) => {
  const requestQueue = new PQueue({concurrency: MAX_CONCURRENT_POLLS});
  const reportBuffer = createReportBuffer({dispatch, getState});
  const loops = new Map();

  // Stopping discards the loop, and with it a failure caused by suspension.
  const isCurrent = loop => loops.get(loop.lightId) === loop;

  const requestReport = async lightId => {
    const state = getState();
    const light = state.saved.lights[lightId];
    // A blinking light reports the blink, not its state.
    const revision = selectIsIdentifying(state, light.deviceId)
      ? null
      : state.status[lightId].revision;
    const reply = await lightTransport.getState(light).catch(() => null);
    return reply && {...reply, lightId, revision, timestampMs: Date.now()};
  };

  const recordResult = (loop, report) => {
    loop.failureCount = report ? 0 : loop.failureCount + 1;
    if (report) {
      reportBuffer.addReport(report);
    } else if (loop.failureCount === OFFLINE_FAILURE_COUNT) {
      reportBuffer.addReport({lightId: loop.lightId, connection: 'offline'});
    }
  };

  const scheduleNextPoll = (loop, startMs) => {
    const isRetry =
      loop.failureCount > 0 && loop.failureCount < OFFLINE_FAILURE_COUNT;
    const intervalMs = isRetry ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS;
    // The elapsed time is negative if the phone's clock was set back.
    const elapsedMs = Math.max(0, Date.now() - startMs);
    loop.timer = setTimeout(
      () => startPoll(loop),
      Math.max(0, intervalMs - elapsedMs),
    );
  };

  const runPoll = async loop => {
    if (!isCurrent(loop)) {
      return;
    }
    const startMs = Date.now();
    const report = await requestReport(loop.lightId);
    loop.activePoll = null;
    if (isCurrent(loop)) {
      recordResult(loop, report);
      scheduleNextPoll(loop, startMs);
    }
  };

  const startPoll = loop => {
    clearTimeout(loop.timer);
    loop.activePoll ??= requestQueue.add(() => runPoll(loop));
    return loop.activePoll;
  };

  /** Polls exactly `lightIds` from now on. A new id is polled at once. */
  const setLightIds = lightIds => {
    const keptIds = new Set(lightIds);
    for (const loop of [...loops.values()]) {
      if (!keptIds.has(loop.lightId)) {
        clearTimeout(loop.timer);
        loops.delete(loop.lightId);
        reportBuffer.discardReport(loop.lightId);
      }
    }
    for (const lightId of lightIds.filter(id => !loops.has(id))) {
      const loop = {lightId, failureCount: 0, timer: null, activePoll: null};
      loops.set(lightId, loop);
      startPoll(loop);
    }
  };

  // A poll in flight started too early to see what prompted the new one.
  const pollAgain = async loop => {
    if (loop.activePoll) {
      await loop.activePoll;
    }
    if (isCurrent(loop)) {
      await startPoll(loop);
    }
  };

  /** Polls now, and resolves once the results are in the store. */
  const pollLights = async (lightIds = [...loops.keys()]) => {
    await Promise.all(
      lightIds.filter(id => loops.has(id)).map(id => pollAgain(loops.get(id))),
    );
    reportBuffer.flushReports();
  };

  return {pollLights, setLightIds};
};
