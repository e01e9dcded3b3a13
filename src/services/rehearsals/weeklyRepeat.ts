import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const DAYS_PER_WEEK = 7;

/** A year of weekly rehearsals, both ends included. */
export const MAX_WEEKLY_OCCURRENCES = 53;

/** Counts the weekly occurrences from `firstStart` through the whole local day of `lastDay`. */
export function countWeeklyOccurrences(firstStart: Date, lastDay: Date): number {
    return Math.max(0, Math.floor(differenceInCalendarDays(lastDay, firstStart) / DAYS_PER_WEEK) + 1);
}

/**
 * Every start has the local time of `firstStart`. Each is computed from the first, so that a time skipped by a
 * daylight saving change does not shift the following weeks.
 */
export function listWeeklyStarts(firstStart: Date, lastDay: Date): Date[] {
    return Array.from({ length: countWeeklyOccurrences(firstStart, lastDay) }, (_, weekIndex) =>
        addWeeks(firstStart, weekIndex),
    );
}
