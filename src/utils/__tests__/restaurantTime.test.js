import { describeInstant, fromWallTime, toWallTime } from '../restaurantTime';

test.each([
  ['Asia/Tokyo', '2027-02-14', '00:30', '2027-02-13T15:30:00.000Z'],
  ['Europe/London', '2027-03-27', '19:00', '2027-03-27T19:00:00.000Z'],
  ['Europe/London', '2027-03-28', '19:00', '2027-03-28T18:00:00.000Z'],
])('in %s, %s at %s is %s', (zone, date, time, instant) => {
  expect(fromWallTime({ date, time }, zone)).toBe(instant);
  expect(toWallTime(instant, zone)).toEqual({ date, time });
});

test.each([
  ['', '19:00'],
  ['2027-02-14', ''],
  ['20277-02-14', '19:00'],
])('a half-typed "%s" at "%s" is no instant', (date, time) => {
  expect(fromWallTime({ date, time }, 'Asia/Tokyo')).toBeNull();
});

test('a zone is named only when the phone’s clock reads otherwise', () => {
  const instant = '2027-02-14T22:30:00Z';
  const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const here = describeInstant(instant, ownZone);
  expect(here).toEqual({ text: expect.stringMatching(/\d\d:\d\d$/) });
  expect(describeInstant(instant, 'Pacific/Chatham')).toMatchObject({
    text: expect.stringMatching(/15 Feb, 12:15 Chatham time$/),
    hint: `That’s ${here.text} where you are.`,
  });
});
