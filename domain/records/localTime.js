const MINUTE_MS = 60_000;

export const twoDigits = (number) => String(number).padStart(2, "0");

// Minutes east of UTC in this device's zone at that moment. "0 -" avoids a negative zero.
export const deviceOffsetAt = (moment) => 0 - Math.round(new Date(moment).getTimezoneOffset());

export const eatenNow = () => {
  const eatenAt = new Date().toISOString();
  return { eatenAt, eatenOffset: deviceOffsetAt(eatenAt) };
};

// What the clock on the wall showed where the bowl was eaten, as "2026-04-01T00:30".
export const wallClockOf = ({ eatenAt, eatenOffset }) =>
  new Date(Date.parse(eatenAt) + (eatenOffset ?? deviceOffsetAt(eatenAt)) * MINUTE_MS)
    .toISOString()
    .slice(0, 16);

export const localDayOf = (bowl) => wallClockOf(bowl).slice(0, 10);

// The reverse of wallClockOf. Without an offset, the device's zone on that day applies.
export const eatenAtWallClock = (wallClock, offset) => {
  const eatenOffset = offset ?? deviceOffsetAt(wallClock);
  const eatenAt = new Date(Date.parse(`${wallClock}Z`) - eatenOffset * MINUTE_MS).toISOString();
  return { eatenAt, eatenOffset };
};
