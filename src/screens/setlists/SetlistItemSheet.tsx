import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { formatTransposition } from '../../components/ensemble/ensembleText';
import { createMeasureSchema, getMeasureFieldProps } from '../../components/ensemble/measureField';
import { Button, FieldError, FormTextField, RowGroup, Sheet, Stepper, SwitchRow } from '../../components/ui';
import { useMeasureLabels } from '../../hooks/ensemble/useMeasureLabels';
import { useAccount } from '../../hooks/useAccount';
import { describeError } from '../../services/account/describeError';
import { MAX_TRANSPOSE_SEMITONES } from '../../services/practice/practiceSettings';
import { itemNoteSchema, transposeSchema, updateSetlistItem } from '../../services/setlists/setlistEdits';
import type { SetlistEntry } from '../../services/setlists/setlistQueries';
import type { ScoreOutline } from '../../storage/workspaces/workspaceRepository';

interface SetlistItemSheetProps {
    readonly setlistId: string;
    readonly entry: SetlistEntry;
    readonly score: ScoreOutline;
    readonly onClose: () => void;
}

export function SetlistItemSheet({ setlistId, entry, score, onClose }: SetlistItemSheetProps): ReactElement {
    const account = useAccount();
    const labels = useMeasureLabels(score).data ?? null;
    const { control, handleSubmit, setError, formState } = useForm({
        resolver: zodResolver(
            z.object({
                note: itemNoteSchema,
                startMeasure: createMeasureSchema(labels),
                transposeSemitones: transposeSchema,
            }),
        ),
        // `values` fills in the measure when its label has loaded, and keeps what the user has typed by then.
        values: {
            note: entry.note,
            startMeasure: entry.startMeasure > 1 ? (labels?.[entry.startMeasure - 1] ?? '') : '',
            transposeSemitones: entry.transposeSemitones,
        },
        resetOptions: { keepDirtyValues: true },
    });
    const { dirtyFields, errors, isDirty } = formState;

    const saveItem = handleSubmit(({ note, startMeasure, transposeSemitones }) => {
        // Only edited fields are written, so that a change synced while the sheet was open remains.
        const settings = {
            note: dirtyFields.note ? note : undefined,
            start: dirtyFields.startMeasure ? { measure: startMeasure ?? 1, scoreVersion: score.version } : undefined,
            transposeSemitones: dirtyFields.transposeSemitones ? transposeSemitones : undefined,
        };
        try {
            updateSetlistItem(account, setlistId, entry.id, settings);
            onClose();
        } catch (error) {
            setError('root', { message: describeError(error) });
        }
    });

    return (
        <Sheet
            title={score.title}
            hasUnsavedChanges={isDirty}
            footer={<Button label="Save" onPress={saveItem} />}
            onClose={onClose}
        >
            <FormTextField
                control={control}
                name="note"
                label="Note"
                placeholder="Shown above the music on stage"
                multiline
            />
            <FormTextField
                control={control}
                name="startMeasure"
                label="Starting measure"
                placeholder="From the beginning"
                {...getMeasureFieldProps(labels)}
            />
            <Controller
                control={control}
                name="transposeSemitones"
                render={({ field }) => <TranspositionField semitones={field.value} onChange={field.onChange} />}
            />
            <FieldError message={errors.root?.message} />
        </Sheet>
    );
}

interface TranspositionFieldProps {
    readonly semitones: number | null;
    readonly onChange: (semitones: number | null) => void;
}

function TranspositionField({ semitones, onChange }: TranspositionFieldProps): ReactElement {
    return (
        <>
            <RowGroup>
                <SwitchRow
                    title="Transpose for this setlist"
                    subtitle={semitones === null ? 'Off: the key you practise in' : undefined}
                    value={semitones !== null}
                    onValueChange={(isOn) => onChange(isOn ? 0 : null)}
                />
            </RowGroup>
            {semitones !== null && (
                <Stepper
                    label="transposition"
                    value={semitones}
                    min={-MAX_TRANSPOSE_SEMITONES}
                    max={MAX_TRANSPOSE_SEMITONES}
                    formatValue={formatTransposition}
                    onChange={onChange}
                />
            )}
        </>
    );
}
