import { formatCount } from '../../components/app/formatCount';
import { joinDetails } from '../../components/ensemble/ensembleText';
import type { Member } from '../../services/workspaces/workspaceQueries';

/** "3 members · 1 invited". */
export function formatMemberCounts(members: readonly Member[]): string {
    const invitedCount = members.filter((member) => member.invitedAt !== null).length;
    return joinDetails(
        formatCount(members.length - invitedCount, 'member'),
        invitedCount > 0 && `${invitedCount} invited`,
    );
}
