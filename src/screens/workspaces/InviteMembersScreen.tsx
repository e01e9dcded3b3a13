import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { UnavailableScreen } from '../../components/app/QueryFallback';
import { formatCount } from '../../components/app/formatCount';
import { joinDetails, ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../components/ensemble/ensembleText';
import {
    Button,
    Chip,
    ChoiceRow,
    FormTextField,
    RowGroup,
    Screen,
    SectionHeader,
    showToast,
    Text,
    useDiscardGuard,
} from '../../components/ui';
import { useWorkspace, type WorkspaceDetails } from '../../hooks/ensemble/useWorkspaces';
import { useAccount } from '../../hooks/useAccount';
import { describeError } from '../../services/account/describeError';
import { parseEmailList } from '../../services/workspaces/emailList';
import {
    ASSIGNABLE_ROLES,
    inviteMembers,
    inviteSchema,
    MAX_ADDRESS_TEXT_LENGTH,
    MAX_MEMBER_COUNT,
    planInvites,
    type InvitePlan,
} from '../../services/workspaces/memberEdits';
import { spacing } from '../../theme';
import type { WorkspacesStackParamList } from './routes';

export function InviteMembersScreen({
    navigation,
    route,
}: NativeStackScreenProps<WorkspacesStackParamList, 'InviteMembers'>): ReactElement {
    const query = useWorkspace(route.params.workspaceId);
    if (!query.data) {
        return <UnavailableScreen query={query} noun="workspace" onBack={navigation.popToTop} />;
    }
    return <InviteForm workspace={query.data} onClose={navigation.goBack} />;
}

interface InviteFormProps {
    readonly workspace: WorkspaceDetails;
    readonly onClose: () => void;
}

function InviteForm({ workspace, onClose }: InviteFormProps): ReactElement {
    const account = useAccount();
    const { control, handleSubmit, setError } = useForm({
        resolver: zodResolver(inviteSchema),
        defaultValues: { addresses: '', role: 'viewer' as const },
    });
    const addressText = useWatch({ control, name: 'addresses' });
    const allowRemoval = useDiscardGuard(addressText.trim() !== '');
    const plan = planInvites(
        new Set(workspace.members.map((member) => member.email)),
        addressText.length > MAX_ADDRESS_TEXT_LENGTH ? [] : parseEmailList(addressText).addresses,
    );

    function sendInvites({ addresses, role }: z.output<typeof inviteSchema>): void {
        try {
            const { newAddresses } = inviteMembers(account, workspace.id, addresses, role);
            showToast(`Invited ${newAddresses.length === 1 ? newAddresses[0] : `${newAddresses.length} people`}`);
            allowRemoval();
            onClose();
        } catch (error) {
            setError('addresses', { message: describeError(error) }, { shouldFocus: true });
        }
    }

    const freeCount = Math.max(0, MAX_MEMBER_COUNT - workspace.members.length);
    const inviteCount = plan.newAddresses.length;
    return (
        <Screen
            barTitle="Invite people"
            backIcon="close"
            backLabel="Cancel"
            onBack={onClose}
            footer={
                <Button
                    label={inviteCount > 1 ? `Send ${inviteCount} invites` : 'Send invite'}
                    onPress={handleSubmit(sendInvites)}
                />
            }
        >
            <Text variant="secondary">{joinDetails(workspace.name, `room for ${freeCount} more`)}</Text>
            <OfflineBanner />
            <FormTextField
                control={control}
                name="addresses"
                label="Email addresses"
                hint="Type them, or paste a list from a mail or a spreadsheet."
                placeholder="alto@example.com, tenor@example.com"
                multiline
                autoCapitalize="none"
                autoCorrect={false}
                inputMode="email"
            />
            <SectionHeader title="Role" />
            <Controller
                control={control}
                name="role"
                render={({ field }) => (
                    <RowGroup>
                        {ASSIGNABLE_ROLES.map((role) => (
                            <ChoiceRow
                                key={role}
                                kind="radio"
                                title={ROLE_LABELS[role]}
                                subtitle={ROLE_DESCRIPTIONS[role]}
                                isSelected={field.value === role}
                                onPress={() => field.onChange(role)}
                            />
                        ))}
                    </RowGroup>
                )}
            />
            <InvitePreview plan={plan} />
        </Screen>
    );
}

/** Lets the owner check what was read from pasted text before any mail goes out. */
function InvitePreview({ plan }: { readonly plan: InvitePlan }): ReactElement {
    const { newAddresses, existingAddresses } = plan;
    return (
        <>
            {newAddresses.length > 0 && (
                <>
                    <SectionHeader title={formatCount(newAddresses.length, 'invite')} />
                    <View style={styles.addresses}>
                        {newAddresses.slice(0, MAX_MEMBER_COUNT).map((address) => (
                            <Chip key={address} label={address} />
                        ))}
                    </View>
                </>
            )}
            {existingAddresses.length > 0 && (
                <Text variant="secondary">Already in this workspace: {existingAddresses.join(', ')}</Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    addresses: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
