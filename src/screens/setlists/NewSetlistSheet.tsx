import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button, ChoiceRow, FormTextField, RowGroup, Sheet, Text } from '../../components/ui';
import { useWorkspaces } from '../../hooks/ensemble/useWorkspaces';
import { useAccount } from '../../hooks/useAccount';
import { describeError } from '../../services/account/describeError';
import { hasPermission } from '../../services/permissions';
import { createSetlist, setlistNameSchema } from '../../services/setlists/setlistEdits';
import { spacing } from '../../theme';

const formSchema = z.object({ name: setlistNameSchema, workspaceId: z.string().nullable() });

interface NewSetlistSheetProps {
    readonly onCreated: (setlistId: string) => void;
    readonly onClose: () => void;
}

export function NewSetlistSheet({ onCreated, onClose }: NewSetlistSheetProps): ReactElement {
    const account = useAccount();
    const workspaces = useWorkspaces().data?.filter(({ role }) => hasPermission(role, 'editSetlists')) ?? [];
    const { control, handleSubmit, setError, formState } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { name: '', workspaceId: null },
    });

    const submitForm = handleSubmit(({ name, workspaceId }) => {
        try {
            const setlist = createSetlist(account, name, workspaceId);
            onClose();
            onCreated(setlist.id);
        } catch (error) {
            setError('name', { message: describeError(error) });
        }
    });

    return (
        <Sheet
            title="New setlist"
            hasUnsavedChanges={formState.dirtyFields.name}
            footer={<Button label="Create" onPress={submitForm} />}
            onClose={onClose}
        >
            <FormTextField
                control={control}
                name="name"
                label="Setlist name"
                placeholder="Spring recital"
                onSubmitEditing={() => workspaces.length === 0 && submitForm()}
            />
            {workspaces.length > 0 && (
                <Controller
                    control={control}
                    name="workspaceId"
                    render={({ field }) => (
                        <View style={styles.field}>
                            <Text variant="label" color="textSecondary">
                                Who sees it
                            </Text>
                            <RowGroup>
                                {[{ id: null, name: 'Just me' }, ...workspaces].map(({ id, name }) => (
                                    <ChoiceRow
                                        key={id ?? 'personal'}
                                        kind="radio"
                                        icon={id === null ? 'person-outline' : 'people-outline'}
                                        title={name}
                                        isSelected={field.value === id}
                                        onPress={() => field.onChange(id)}
                                    />
                                ))}
                            </RowGroup>
                        </View>
                    )}
                />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
});
