import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../components/ui';
import {
    scoreMetadataSchema,
    type ScoreMetadata,
    type ScoreMetadataInput,
} from '../../services/library/librarySchemas';

type ScoreMetadataForm = UseFormReturn<ScoreMetadataInput, unknown, ScoreMetadata>;

export function useScoreMetadataForm({ title, composer, tags }: ScoreMetadata): ScoreMetadataForm {
    return useForm({
        resolver: zodResolver(scoreMetadataSchema),
        defaultValues: { title, composer, tags: tags.join(', ') },
    });
}

interface ScoreMetadataFieldsProps {
    readonly form: ScoreMetadataForm;
    readonly hasTags?: boolean;
}

export function ScoreMetadataFields({ form, hasTags = true }: ScoreMetadataFieldsProps): ReactElement {
    return (
        <>
            <FormTextField
                control={form.control}
                name="title"
                label="Title"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('composer')}
            />
            <FormTextField
                control={form.control}
                name="composer"
                label="Composer"
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
            />
            {hasTags && (
                <FormTextField
                    control={form.control}
                    name="tags"
                    label="Tags"
                    placeholder="audition, baroque"
                    hint="Separate tags with commas."
                    autoCapitalize="none"
                    enterKeyHint="done"
                />
            )}
        </>
    );
}
