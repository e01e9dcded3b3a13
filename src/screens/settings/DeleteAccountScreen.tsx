import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSubmit } from '../../components/app/FormSubmit';
import { formatCount } from '../../components/app/formatCount';
import { CURRENT_PASSWORD_INPUT } from '../../components/app/inputPresets';
import {
    FormTextField,
    Row,
    RowGroup,
    Screen,
    SectionHeader,
    showConfirmDialog,
    showToast,
    Text,
} from '../../components/ui';
import { useServerForm } from '../../hooks/account/useServerForm';
import { useWorkspaces } from '../../hooks/ensemble/useWorkspaces';
import { useSession } from '../../hooks/useSession';
import { hasPermission } from '../../services/permissions';
import { currentPasswordSchema } from '../../services/session/credentialSchemas';

const deletionSchema = z.object({ password: currentPasswordSchema });

function OwnedWorkspaces(): ReactElement | null {
    const workspaces = useWorkspaces().data?.filter(({ role }) => hasPermission(role, 'manageWorkspace')) ?? [];
    if (workspaces.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title="These workspaces close for everyone" />
            <RowGroup>
                {workspaces.map(({ id, name, memberCount }) => (
                    <Row key={id} title={name} icon="people-outline" value={formatCount(memberCount, 'member')} />
                ))}
            </RowGroup>
        </>
    );
}

export function DeleteAccountScreen(): ReactElement {
    const navigation = useNavigation();
    const session = useSession();
    const { form, ...submission } = useServerForm({
        schema: deletionSchema,
        defaultValues: { password: '' },
        async send({ password }) {
            const isConfirmed = await showConfirmDialog({
                title: 'Delete your account?',
                message: 'This can’t be undone.',
                confirmLabel: 'Delete',
                isDestructive: true,
            });
            if (isConfirmed) {
                await session.deleteAccount(password);
                showToast('Your account was deleted.');
            }
        },
        fieldFailures: { invalid_credentials: { field: 'password', message: 'That isn’t your password.' } },
    });
    return (
        <Screen title="Delete account" onBack={navigation.goBack}>
            <Text color="textSecondary">
                Your scores, recordings, marks, setlists and rehearsals are removed from the cloud and from this device.
                Anyone you shared them with loses them too, also in other people’s workspaces.
            </Text>
            <OwnedWorkspaces />
            <FormTextField control={form.control} name="password" label="Password" {...CURRENT_PASSWORD_INPUT} />
            <FormSubmit label="Delete my account" isDestructive {...submission} />
        </Screen>
    );
}
