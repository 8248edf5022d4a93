export const FIREPLACE_LIMITS = {
  titleLength: 100,
  channelNameLength: 50,
  placeLength: 120,
  videoMinutes: 15,
  lowBytesPerMinute: 2_000_000,
  convertMinutes: 30,
  convertTries: 3,
  // An event stays listed this long after it starts, for those on their way.
  eventHours: 3,
  eventDaysAhead: 730,
};
