import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { WorkspaceRole } from '../../services/permissions';
import type { Setlist } from '../../services/setlists/setlistQueries';
import { formatCount } from '../app/formatCount';

export const ROLE_LABELS: Record<WorkspaceRole, string> = { owner: 'Owner', editor: 'Editor', viewer: 'Viewer' };

export const ROLE_DESCRIPTIONS: Record<WorkspaceRole, string> = {
    owner: 'Manages the members and everything shared',
    editor: 'Shares scores, marks and plans',
    viewer: 'Reads, and keeps private marks',
};

export const MISSING_SCORE_TITLE = 'Missing score';
export const MISSING_SCORE_CAUSE = 'Deleted, or not shared with you';

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...details: readonly (string | false | null | undefined)[]): string {
    return details.filter(Boolean).join(' · ');
}

/** "45 min", "2 h", "1 h 30 min". */
export function formatMinutes(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / minutesInHour);
    const minutes = totalMinutes % minutesInHour;
    return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

export function formatSetlistSize({ entries, durationMs }: Setlist): string {
    const duration = durationMs > 0 && formatMinutes(Math.max(1, Math.round(durationMs / millisecondsInMinute)));
    return entries.length === 0 ? 'No scores yet' : joinDetails(formatCount(entries.length, 'score'), duration);
}

export function formatTransposition(semitones: number): string {
    if (semitones === 0) {
        return 'Written key';
    }
    return `${semitones > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(semitones), 'semitone')}`;
}

/** The quoted title of a single score, or the count of several. */
export function formatScoreNames(scores: readonly { readonly title: string }[]): string {
    return scores.length === 1 ? `“${scores[0].title}”` : formatCount(scores.length, 'score');
}
