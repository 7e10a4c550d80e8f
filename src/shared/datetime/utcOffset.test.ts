import { getUtcOffsetMs, HOUR_MS } from '.';

test.each([
  ['UTC', '2027-01-12T00:00:00Z', 0],
  ['America/Los_Angeles', '2027-01-01T03:00:00Z', -8],
  ['Asia/Kathmandu', '2027-01-12T12:00:00Z', 5.75],
  ['Pacific/Kiritimati', '2027-01-12T12:00:00Z', 14],
  ['Europe/Berlin', '2027-03-28T00:59:59.999Z', 1],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 2],
  ['Europe/Berlin', '2027-03-28T22:00:30Z', 2],
  ['Europe/Berlin', '2027-10-31T00:59:59.999Z', 2],
  ['Europe/Berlin', '2027-10-31T01:00:00Z', 1],
  ['Australia/Lord_Howe', '2027-04-03T15:00:00Z', 10.5],
])('the offset of %s at %s is %d h', (timeZone, timestamp, expectedHours) => {
  expect(getUtcOffsetMs(Date.parse(timestamp), timeZone)).toBe(
    expectedHours * HOUR_MS,
  );
});

test.each([
  ['GMT+05:30', 330],
  ['GMT-0330', -210],
])('the fixed zone %s is %d minutes from UTC', (timeZone, expectedMinutes) => {
  expect(getUtcOffsetMs(0, timeZone)).toBe(expectedMinutes * 60_000);
});
