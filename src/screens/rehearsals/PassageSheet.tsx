import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { createMeasureSchema, getMeasureFieldProps } from '../../components/ensemble/measureField';
import { Button, FormTextField, Sheet, Text } from '../../components/ui';
import { useMeasureLabels } from '../../hooks/ensemble/useMeasureLabels';
import type { Passage } from '../../services/rehearsals/rehearsalQueries';
import { itemNoteSchema } from '../../services/setlists/setlistEdits';
import type { RehearsalItem } from '../../storage/schema';
import type { ScoreOutline } from '../../storage/workspaces/workspaceRepository';
import { spacing } from '../../theme';

interface PassageSheetProps {
    readonly passage: Passage;
    readonly score: ScoreOutline;
    readonly onChange: (item: RehearsalItem) => void;
    readonly onClose: () => void;
}

export function PassageSheet({ passage: { item, span }, score, onChange, onClose }: PassageSheetProps): ReactElement {
    const labels = useMeasureLabels(score).data ?? null;
    const { hint, ...measureFieldProps } = getMeasureFieldProps(labels);
    const schema = z
        .object({
            startMeasure: createMeasureSchema(labels),
            endMeasure: createMeasureSchema(labels),
            note: itemNoteSchema,
        })
        .refine(
            ({ startMeasure, endMeasure }) =>
                startMeasure === null || endMeasure === null || startMeasure <= endMeasure,
            {
                path: ['endMeasure'],
                message: 'End at or after the first measure.',
            },
        );
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(schema),
        // `values` fills in the measures when their labels have loaded, and keeps what the user has typed by then.
        values: {
            startMeasure: (span && labels?.[span.startMeasure - 1]) ?? '',
            endMeasure: (span && labels?.[span.endMeasure - 1]) ?? '',
            note: item.note,
        },
        resetOptions: { keepDirtyValues: true },
    });

    const applyPassage = handleSubmit(({ startMeasure, endMeasure, note }) => {
        onChange({ ...item, note, ...(labels && { startMeasure, endMeasure, scoreVersion: score.version }) });
        onClose();
    });

    return (
        <Sheet
            title={score.title}
            subtitle="Leave the measures empty for the whole score."
            hasUnsavedChanges={formState.isDirty}
            footer={<Button label="Done" onPress={applyPassage} />}
            onClose={onClose}
        >
            <View style={styles.range}>
                <View style={styles.field}>
                    <FormTextField
                        control={control}
                        name="startMeasure"
                        label="From measure"
                        placeholder="Start"
                        {...measureFieldProps}
                    />
                </View>
                <View style={styles.field}>
                    <FormTextField
                        control={control}
                        name="endMeasure"
                        label="To measure"
                        placeholder="End"
                        {...measureFieldProps}
                    />
                </View>
            </View>
            <Text variant="caption">{hint}</Text>
            <FormTextField
                control={control}
                name="note"
                label="What to work on"
                placeholder="Entries, tuning, text"
                multiline
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    range: { flexDirection: 'row', gap: spacing.md },
    field: { flex: 1 },
});
