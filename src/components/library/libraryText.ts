import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';
import { formatCount } from '../app/formatCount';

/** "2 folders · 9 scores", without the kinds whose count is 0. */
export function formatContents(folderCount: number, scoreCount: number, separator = ' · '): string {
    const counts = [
        folderCount > 0 && formatCount(folderCount, 'folder'),
        scoreCount > 0 && formatCount(scoreCount, 'score'),
    ];
    return counts.filter(Boolean).join(separator) || 'Empty';
}

export function formatLastOpened(lastOpenedAt: string | null, now: Date): string {
    if (lastOpenedAt === null) {
        return 'Not opened yet';
    }
    if (isSameDay(lastOpenedAt, now)) {
        return 'Today';
    }
    if (isSameDay(lastOpenedAt, subDays(now, 1))) {
        return 'Yesterday';
    }
    return format(lastOpenedAt, isSameYear(lastOpenedAt, now) ? 'd MMM' : 'd MMM yyyy');
}
