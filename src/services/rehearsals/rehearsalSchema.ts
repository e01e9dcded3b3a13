import { z } from 'zod';
import { itemNoteSchema, MAX_ITEM_COUNT } from '../setlists/setlistEdits';
import { createTextSchema } from '../textSchemas';
import { countWeeklyOccurrences, MAX_WEEKLY_OCCURRENCES } from './weeklyRepeat';

export const MAX_DURATION_MIN = 24 * 60;
const MAX_LOCATION_LENGTH = 500;
const MAX_NOTES_LENGTH = 10_000;

export const itemSchema = z.object({
    id: z.string(),
    scoreId: z.string(),
    startMeasure: z.int().min(1).nullable(),
    endMeasure: z.int().min(1).nullable(),
    note: itemNoteSchema,
    scoreVersion: z.int().optional(),
});

function findRepeatProblem(start: Date, repeatUntil: Date): string | null {
    const occurrenceCount = countWeeklyOccurrences(start, repeatUntil);
    if (occurrenceCount < 2) {
        return 'Choose a date at least a week after the first rehearsal.';
    }
    return occurrenceCount > MAX_WEEKLY_OCCURRENCES ? 'A rehearsal can repeat for up to a year.' : null;
}

export const rehearsalSchema = z
    .object({
        start: z.date('Choose a date and a time.'),
        durationMin: z.int().min(1).max(MAX_DURATION_MIN, 'A rehearsal can last up to 24 hours.'),
        location: createTextSchema(MAX_LOCATION_LENGTH),
        workspaceId: z.string().nullable(),
        setlistId: z.string().nullable(),
        items: z.array(itemSchema).max(MAX_ITEM_COUNT, `A rehearsal holds up to ${MAX_ITEM_COUNT} passages.`),
        notes: createTextSchema(MAX_NOTES_LENGTH),
        /** The last day of a weekly series. Null for a single rehearsal. */
        repeatUntil: z.date('Choose a date.').nullable(),
    })
    .superRefine(({ start, repeatUntil }, context) => {
        const message = repeatUntil && findRepeatProblem(start, repeatUntil);
        if (message) {
            context.addIssue({ code: 'custom', path: ['repeatUntil'], message });
        }
    });

export type RehearsalValues = z.infer<typeof rehearsalSchema>;
