import type { ReactElement } from 'react';
import { Button, FieldError, Sheet } from '../../components/ui';
import { describeError } from '../../services/account/describeError';
import type { ScoreMetadata } from '../../services/library/librarySchemas';
import { ScoreMetadataFields, useScoreMetadataForm } from './ScoreMetadataFields';

interface ScoreMetadataSheetProps {
    readonly metadata: ScoreMetadata;
    /** When it throws, the sheet stays open and shows the error. */
    readonly onSave: (metadata: ScoreMetadata) => void;
    readonly onClose: () => void;
}

export function ScoreMetadataSheet({ metadata, onSave, onClose }: ScoreMetadataSheetProps): ReactElement {
    const form = useScoreMetadataForm(metadata);
    const saveMetadata = form.handleSubmit((values) => {
        try {
            onSave(values);
            onClose();
        } catch (error) {
            form.setError('root', { message: describeError(error) });
        }
    });
    return (
        <Sheet
            title="Edit details"
            hasUnsavedChanges={form.formState.isDirty}
            onClose={onClose}
            footer={<Button label="Save" onPress={saveMetadata} />}
        >
            <ScoreMetadataFields form={form} />
            <FieldError message={form.formState.errors.root?.message} />
        </Sheet>
    );
}
