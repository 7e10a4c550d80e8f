import { createDose, createTemperature } from '../../testing/fixtures';
import { createListItems } from './listItems';

function createItemsAt(timeZone: string, ...times: string[]) {
  const temperatures = times.map(time =>
    createTemperature({ takenAt: `${time}:00.000Z` }),
  );
  return createListItems({ temperatures, doses: [] }, timeZone);
}

test('days split at local midnight, across a daylight-saving change', () => {
  const items = createItemsAt(
    'Europe/Berlin',
    '2027-03-27T22:59',
    '2027-03-27T23:00',
    '2027-03-28T21:59',
    '2027-03-28T22:00',
  );
  expect(
    items.map(item => (item.type === 'day' ? item.localDate : item.type)),
  ).toEqual([
    '2027-03-29',
    'temperature',
    '2027-03-28',
    'temperature',
    'temperature',
    '2027-03-27',
    'temperature',
  ]);
});

test('the first and last entry of each day are marked', () => {
  const items = createItemsAt(
    'UTC',
    '2027-01-11T09:00',
    '2027-01-12T09:00',
    '2027-01-12T10:00',
  );
  expect(items.filter(item => item.type !== 'day')).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: true },
  ]);
});

test('a dose is listed above a reading of the same minute', () => {
  const dose = createDose();
  const temperature = createTemperature({ takenAt: dose.givenAt });
  const items = createListItems(
    { temperatures: [temperature], doses: [dose] },
    'UTC',
  );
  expect(items.map(item => item.type)).toEqual(['day', 'dose', 'temperature']);
});
