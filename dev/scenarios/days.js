/** Day bitmasks of a schedule entry. Distinct days combine by addition. */
export const DAYS = {
  monday: 1,
  tuesday: 2,
  wednesday: 4,
  thursday: 8,
  friday: 16,
  saturday: 32,
  sunday: 64,
  weekdays: 31,
  weekend: 96,
  everyDay: 127,
};
