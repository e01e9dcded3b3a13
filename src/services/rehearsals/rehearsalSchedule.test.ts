import { formatTimeRange, groupSchedule } from './rehearsalSchedule';

// A Wednesday.
const NOW = new Date('2027-01-13T19:30');

function listSections(localStarts, period) {
    const slots = localStarts.map((start) => ({ start, startsAt: new Date(start).toISOString(), durationMin: 60 }));
    return groupSchedule(slots, period, NOW).map(({ title, slots }) => [title, ...slots.map((slot) => slot.start)]);
}

test('groups upcoming rehearsals from the nearest, including one in progress', () => {
    const starts = ['2028-01-06T19:00', '2027-02-04T19:00', '2027-01-28T19:00', '2027-01-18T19:00'];
    expect(listSections([...starts, '2027-01-17T10:00', '2027-01-13T19:00', '2027-01-13T18:00'], 'upcoming')).toEqual([
        ['Today', '2027-01-13T19:00'],
        ['This week', '2027-01-17T10:00'],
        ['Next week', '2027-01-18T19:00'],
        ['Later in January', '2027-01-28T19:00'],
        ['February', '2027-02-04T19:00'],
        ['January 2028', '2028-01-06T19:00'],
    ]);
});

test('groups past rehearsals from the most recent', () => {
    const starts = ['2026-12-17T19:00', '2027-01-02T19:00', '2027-01-07T19:00', '2027-01-13T18:00'];
    expect(listSections([...starts, '2027-01-13T19:00'], 'past')).toEqual([
        ['Today', '2027-01-13T18:00'],
        ['Last week', '2027-01-07T19:00'],
        ['Earlier in January', '2027-01-02T19:00'],
        ['December 2026', '2026-12-17T19:00'],
    ]);
});

test.each([
    [true, /^19.00 – 21.00$/],
    [false, /7.00 – 9.00/],
])('with uses24hourClock=%s writes an evening as %s', (uses24hourClock, expectedText) => {
    const slot = { startsAt: new Date(2030, 0, 10, 19).toISOString(), durationMin: 120 };
    expect(formatTimeRange(slot, uses24hourClock)).toMatch(expectedText);
});
