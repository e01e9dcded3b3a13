import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { formatSetlistSize, joinDetails } from '../../components/ensemble/ensembleText';
import { Row, RowGroup, showActionSheet } from '../../components/ui';
import { useSetlists } from '../../hooks/ensemble/useSetlists';
import { useWorkspaces } from '../../hooks/ensemble/useWorkspaces';
import { hasPermission } from '../../services/permissions';
import type { RehearsalValues } from '../../services/rehearsals/rehearsalSchema';
import type { Setlist } from '../../services/setlists/setlistQueries';

const PERSONAL_LABEL = 'Just me';
const NO_SETLIST_LABEL = 'None';

interface LinkFieldsProps {
    readonly control: Control<RehearsalValues>;
    readonly canChangeWorkspace: boolean;
}

/** A workspace's members cannot see the setlists of another workspace. A personal one moves in on saving. */
function canLinkSetlist(setlist: Setlist, workspaceId: string | null): boolean {
    return workspaceId === null || setlist.workspace === null || setlist.workspace.id === workspaceId;
}

/** The workspace and the setlist that a rehearsal is linked to. */
export function LinkFields({ control, canChangeWorkspace }: LinkFieldsProps): ReactElement {
    const { field: workspaceId } = useController({ control, name: 'workspaceId' });
    const { field: setlistId } = useController({ control, name: 'setlistId' });
    const workspaces = useWorkspaces().data ?? [];
    const setlists = useSetlists().data ?? [];
    const workspace = workspaces.find(({ id }) => id === workspaceId.value);
    const setlist = setlists.find(({ id }) => id === setlistId.value);

    function changeWorkspace(id: string | null): void {
        workspaceId.onChange(id);
        if (setlist && !canLinkSetlist(setlist, id)) {
            setlistId.onChange(null);
        }
    }

    function showWorkspaceChoices(): void {
        const choices = workspaces.filter(({ role }) => hasPermission(role, 'editRehearsals'));
        void showActionSheet({
            title: 'Workspace',
            subtitle:
                choices.length > 0 ? 'Its members see the rehearsal.' : 'To plan for others, create a workspace first.',
            actions: [{ id: null, name: PERSONAL_LABEL }, ...choices].map(({ id, name }) => ({
                label: name,
                icon: id === null ? 'person-outline' : 'people-outline',
                isSelected: id === workspaceId.value,
                onPress: () => changeWorkspace(id),
            })),
        });
    }

    function showSetlistChoices(): void {
        const choices = setlists.filter((choice) => canLinkSetlist(choice, workspaceId.value));
        void showActionSheet({
            title: 'Setlist',
            subtitle: choices.length === 0 ? 'Create one in the Setlists tab, or add passages instead.' : undefined,
            actions: [
                { label: NO_SETLIST_LABEL, isSelected: !setlist, onPress: () => setlistId.onChange(null) },
                ...choices.map((choice) => ({
                    label: choice.name,
                    description: joinDetails(choice.workspace?.name ?? 'Personal', formatSetlistSize(choice)),
                    isSelected: choice.id === setlistId.value,
                    onPress: () => setlistId.onChange(choice.id),
                })),
            ],
        });
    }

    return (
        <RowGroup>
            <Row
                icon="people-outline"
                title="Workspace"
                subtitle={workspace?.name ?? PERSONAL_LABEL}
                hasChevron={canChangeWorkspace}
                onPress={canChangeWorkspace ? showWorkspaceChoices : undefined}
            />
            <Row
                icon="list-outline"
                title="Setlist"
                subtitle={setlist?.name ?? NO_SETLIST_LABEL}
                hasChevron
                onPress={showSetlistChoices}
            />
        </RowGroup>
    );
}
