export const MAX_LOG_LENGTH = 500;

/** Appends `entry` to the array `log`, which keeps its newest entries only. */
export const appendToLog = (log, entry) => {
  log.push(entry);
  if (log.length > MAX_LOG_LENGTH) {
    log.shift();
  }
};
