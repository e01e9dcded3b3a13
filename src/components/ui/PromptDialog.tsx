import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

export interface PromptOptions {
    readonly title: string;
    readonly message?: string;
    readonly label: string;
    readonly confirmLabel: string;
    readonly schema: z.ZodType<string, string>;
    readonly initialValue?: string;
    readonly isDestructive?: boolean;
    readonly inputProps?: Pick<
        TextFieldProps,
        'placeholder' | 'hint' | 'isPassword' | 'keyboardType' | 'autoCapitalize' | 'autoComplete' | 'multiline'
    >;
    /** Runs before the dialog closes. When it throws, the dialog keeps the text and shows an error. */
    readonly onSubmit?: (value: string) => unknown;
    /** The text for an error thrown by `onSubmit`. */
    readonly describeError?: (error: unknown) => string;
}

interface PromptDialogProps extends PromptOptions {
    readonly onClose: (value: string | null) => void;
}

export function PromptDialog({
    title,
    message,
    label,
    confirmLabel,
    schema,
    initialValue = '',
    isDestructive,
    inputProps,
    onSubmit,
    describeError = () => 'That couldn’t be saved. Try again.',
    onClose,
}: PromptDialogProps): ReactElement {
    const { control, handleSubmit, setError, formState } = useForm({
        resolver: zodResolver(z.object({ value: schema })),
        defaultValues: { value: initialValue },
    });
    const submitValue = handleSubmit(async ({ value }) => {
        try {
            await onSubmit?.(value);
            onClose(value);
        } catch (error) {
            setError('value', { message: describeError(error) });
        }
    });
    return (
        <Dialog
            title={title}
            message={message}
            onCancel={() => onClose(null)}
            cancelsOnBackdropPress={!formState.isDirty}
        >
            <FormTextField
                control={control}
                name="value"
                label={label}
                autoFocus
                selectTextOnFocus
                enterKeyHint="done"
                onSubmitEditing={() => submitValue()}
                {...inputProps}
            />
            <ButtonRow>
                <Button label="Cancel" variant="neutral" onPress={() => onClose(null)} />
                <Button
                    label={confirmLabel}
                    variant={isDestructive ? 'danger' : 'primary'}
                    isBusy={formState.isSubmitting}
                    onPress={submitValue}
                />
            </ButtonRow>
        </Dialog>
    );
}
