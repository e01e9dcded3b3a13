import { millisecondsInSecond } from 'date-fns/constants';
import createCalendar from 'ical-generator';
import type { FileSharing } from '../../device/files';
import type { Account } from '../account/Account';
import type { Rehearsal } from './rehearsalQueries';
import { getEndTime } from './rehearsalSchedule';

// Calendars replace an event only with a higher SEQUENCE, a 32-bit number. Seconds since this date fit until 2093.
const SEQUENCE_EPOCH_MS = Date.UTC(2025, 0, 1);

function formatDescription({ setlistName, notes }: Rehearsal): string {
    return [setlistName && `Setlist: ${setlistName}`, notes].filter(Boolean).join('\n\n');
}

/** Each rehearsal is its own event in UTC, with the rehearsal's id, so exporting again updates it. */
export function serializeCalendar(rehearsals: readonly Rehearsal[]): string {
    return createCalendar({
        prodId: { company: 'Rastrum', product: 'Rastrum' },
        events: rehearsals.map((rehearsal) => ({
            id: rehearsal.id,
            sequence: Math.max(
                0,
                Math.floor((Date.parse(rehearsal.updatedAt) - SEQUENCE_EPOCH_MS) / millisecondsInSecond),
            ),
            start: new Date(rehearsal.startsAt),
            end: getEndTime(rehearsal),
            summary: rehearsal.workspace ? `${rehearsal.title} rehearsal` : rehearsal.title,
            location: rehearsal.location || null,
            description: formatDescription(rehearsal) || null,
        })),
    }).toString();
}

export async function exportCalendar(
    account: Account,
    sharing: FileSharing,
    rehearsals: readonly Rehearsal[],
): Promise<void> {
    const path = `${account.directoryPath}/calendar/Rehearsals.ics`;
    account.files.write(path, serializeCalendar(rehearsals));
    await sharing.shareFile(path, 'text/calendar');
}
