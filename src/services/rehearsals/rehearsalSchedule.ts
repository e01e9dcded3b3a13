import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

export type RehearsalPeriod = 'upcoming' | 'past';

export interface TimeSlot {
    /** ISO 8601. */
    readonly startsAt: string;
    readonly durationMin: number;
}

export interface ScheduleSection<Slot> {
    readonly title: string;
    readonly slots: Slot[];
}

const WEEK_OPTIONS = { weekStartsOn: 1 } as const;
const TITLES_BY_DAY_OFFSET = new Map([
    [-1, 'Yesterday'],
    [0, 'Today'],
    [1, 'Tomorrow'],
]);

export function getEndTime(slot: TimeSlot): Date {
    return addMinutes(slot.startsAt, slot.durationMin);
}

/** A rehearsal stays upcoming until it ends, so that members find it while it runs. */
export function getPeriod(slot: TimeSlot, now: Date): RehearsalPeriod {
    return getEndTime(slot) > now ? 'upcoming' : 'past';
}

function getWeekTitle(start: Date, now: Date): string {
    const weekOffset = differenceInCalendarWeeks(start, now, WEEK_OPTIONS);
    if (weekOffset === 0) {
        return 'This week';
    }
    if (Math.abs(weekOffset) === 1) {
        return weekOffset > 0 ? 'Next week' : 'Last week';
    }
    if (isSameMonth(start, now)) {
        return `${weekOffset > 0 ? 'Later' : 'Earlier'} in ${format(start, 'MMMM')}`;
    }
    return format(start, isSameYear(start, now) ? 'MMMM' : 'MMMM yyyy');
}

/** Groups the slots of one period under headings, nearest to `now` first. */
export function groupSchedule<Slot extends TimeSlot>(
    slots: readonly Slot[],
    period: RehearsalPeriod,
    now: Date,
): ScheduleSection<Slot>[] {
    const direction = period === 'upcoming' ? 1 : -1;
    const sortedSlots = slots
        .filter((slot) => getPeriod(slot, now) === period)
        .sort((left, right) => direction * (Date.parse(left.startsAt) - Date.parse(right.startsAt)));
    const sections: ScheduleSection<Slot>[] = [];
    for (const slot of sortedSlots) {
        const start = new Date(slot.startsAt);
        const title = TITLES_BY_DAY_OFFSET.get(differenceInCalendarDays(start, now)) ?? getWeekTitle(start, now);
        const lastSection = sections.at(-1);
        if (lastSection?.title === title) {
            lastSection.slots.push(slot);
        } else {
            sections.push({ title, slots: [slot] });
        }
    }
    return sections;
}

const TRAILING_DAY_PERIOD = /\s[^\d\s]+$/;

/** Names a shared day period once: "7:00 – 9:00 PM". A null `uses24hourClock` leaves the convention to the locale. */
export function formatTimeRange(slot: TimeSlot, uses24hourClock: boolean | null): string {
    const hourCycle = uses24hourClock ? 'h23' : 'h12';
    const clockOptions = uses24hourClock === null ? {} : ({ hourCycle } as const);
    const [startText, endText] = [new Date(slot.startsAt), getEndTime(slot)].map((time) =>
        time.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit', ...clockOptions }),
    );
    const dayPeriod = TRAILING_DAY_PERIOD.exec(startText)?.[0];
    const isDayPeriodShared = dayPeriod !== undefined && endText.endsWith(dayPeriod);
    return `${isDayPeriodShared ? startText.slice(0, -dayPeriod.length) : startText} – ${endText}`;
}

export function formatLongDate(date: Date, now: Date): string {
    return format(date, isSameYear(date, now) ? 'EEEE, d MMMM' : 'EEEE, d MMMM yyyy');
}
