import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS } from '../../components/ensemble/ensembleText';
import { AccessoryLayout, Avatar, Chip, Text, Touchable } from '../../components/ui';
import { useUnsentState } from '../../hooks/ensemble/useUnsentState';
import { useAccount } from '../../hooks/useAccount';
import type { Member } from '../../services/workspaces/workspaceQueries';
import { spacing } from '../../theme';
import { showMemberMenu } from './workspaceActions';

interface MemberRowProps {
    readonly member: Member;
    readonly canManage: boolean;
}

const UNSENT_LABELS = { waiting: 'Waiting to sync', failed: 'Not synced' };

function describeMember({ invitedAt, email }: Member): string {
    if (invitedAt === null) {
        return email;
    }
    if (isToday(invitedAt)) {
        return 'Invited today';
    }
    return isYesterday(invitedAt) ? 'Invited yesterday' : `Invited ${format(invitedAt, 'd MMM yyyy')}`;
}

export function MemberRow({ member, canManage }: MemberRowProps): ReactElement {
    const account = useAccount();
    const unsentState = useUnsentState(member.membershipId);
    const { displayName, invitedAt, role } = member;
    const name = member.isCurrentUser ? `${displayName} (you)` : displayName;
    const detail = unsentState ? UNSENT_LABELS[unsentState] : describeMember(member);
    const isEditable = canManage && !member.isCurrentUser;
    const label = [name, detail, ROLE_LABELS[role]].filter(Boolean).join(', ');
    const roleChip = (
        <Chip
            label={ROLE_LABELS[role]}
            tone={role === 'owner' ? 'primary' : 'neutral'}
            trailingIcon={isEditable ? 'chevron-down' : undefined}
        />
    );
    const content = (
        <>
            <Avatar name={displayName} icon={invitedAt === null ? undefined : 'mail-outline'} />
            <AccessoryLayout accessory={roleChip}>
                <Text variant="bodyStrong" numberOfLines={2}>
                    {name}
                </Text>
                {detail !== '' && (
                    <Text
                        variant="caption"
                        color={unsentState === 'failed' ? 'danger' : undefined}
                        numberOfLines={1}
                        ellipsizeMode="middle"
                    >
                        {detail}
                    </Text>
                )}
            </AccessoryLayout>
        </>
    );
    return isEditable ? (
        <Touchable aria-label={label} onPress={() => showMemberMenu(account, member)} style={styles.row}>
            {content}
        </Touchable>
    ) : (
        <View accessible aria-label={label} style={styles.row}>
            {content}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 60,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.sm,
    },
});
