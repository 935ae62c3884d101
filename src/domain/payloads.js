// The bodies of `PUT /schedules` and `PUT /auto`.

export const toEntryPayload = (entry, isPaused) => ({
  days: entry.days,
  start: entry.startMinute,
  end: entry.endMinute,
  brightness: entry.brightness,
  enabled: entry.enabled && !isPaused,
});

export const toSchedulesPayload = (entries, isPaused) =>
  entries.map(entry => toEntryPayload(entry, isPaused));

export const toAutoPayload = setting => ({
  enabled: setting.enabled,
  sensitivity: setting.sensitivity,
  durationMinutes: setting.durationLimited ? setting.durationHours * 60 : null,
});
