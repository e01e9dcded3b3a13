import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { describeError } from '../../services/account/describeError';
import { getErrorCode } from '../../sync/syncErrors';
import type { SyncErrorCode } from '../../sync/syncErrors';

interface FieldFailure<Values extends FieldValues> {
    readonly field: FieldPath<Values>;
    /** Replaces the general wording of the error code. */
    readonly message?: string;
}

interface ServerFormOptions<Values extends FieldValues> {
    readonly schema: z.ZodType<Values, Values>;
    readonly defaultValues: DefaultValues<Values>;
    readonly send: (values: Values) => Promise<unknown>;
    /** The refusals that belong beside a field. Any other failure becomes `formError`. */
    readonly fieldFailures?: Partial<Record<SyncErrorCode, FieldFailure<Values>>>;
}

interface ServerForm<Values extends FieldValues> {
    readonly form: UseFormReturn<Values>;
    readonly submit: () => void;
    readonly isSubmitting: boolean;
    readonly formError: string | undefined;
}

/** A validated form whose submission is a request. A failure keeps the typed values. */
export function useServerForm<Values extends FieldValues>(options: ServerFormOptions<Values>): ServerForm<Values> {
    const { schema, defaultValues, send, fieldFailures } = options;
    const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
    const { isSubmitting, errors } = form.formState;

    async function sendValues(values: Values): Promise<void> {
        try {
            await send(values);
        } catch (error) {
            const failure = fieldFailures?.[getErrorCode(error)];
            form.setError(failure?.field ?? 'root', { message: failure?.message ?? describeError(error) });
        }
    }

    function submit(): void {
        // The keyboard's return key stays active while the button is busy.
        if (!isSubmitting) {
            void form.handleSubmit(sendValues)();
        }
    }

    return { form, submit, isSubmitting, formError: errors.root?.message };
}
