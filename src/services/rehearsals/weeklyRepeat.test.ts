import { restoreTimeZone, setTimeZone } from '../../../test/timeZone';
import { listWeeklyStarts } from './weeklyRepeat';

afterEach(restoreTimeZone);

function listIsoStarts(timeZone, firstStart, lastDay) {
    setTimeZone(timeZone);
    return listWeeklyStarts(new Date(firstStart), new Date(lastDay)).map((start) => start.toISOString());
}

test('keeps the local time when daylight saving begins', () => {
    expect(listIsoStarts('Europe/Berlin', '2027-03-25T19:00', '2027-04-01T00:00')).toEqual([
        '2027-03-25T18:00:00.000Z',
        '2027-04-01T17:00:00.000Z',
    ]);
});

test('keeps the local time when daylight saving ends', () => {
    expect(listIsoStarts('America/New_York', '2027-11-04T19:00', '2027-11-17T23:59')).toEqual([
        '2027-11-04T23:00:00.000Z',
        '2027-11-12T00:00:00.000Z',
    ]);
});

test('returns to the local time after a week in which that time does not exist', () => {
    expect(listIsoStarts('Europe/Berlin', '2027-03-21T02:30', '2027-04-04T00:00')[2]).toBe('2027-04-04T00:30:00.000Z');
});

test('lists nothing when the last day precedes the first start', () => {
    expect(listIsoStarts('UTC', '2027-03-21T19:00', '2027-03-20T19:00')).toEqual([]);
});
