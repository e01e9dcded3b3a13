import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { describeError } from '../../services/account/describeError';
import { Button, showErrorToast, showToast } from '../ui';

export function ResendCodeButton({ resendCode }: { readonly resendCode: () => Promise<void> }): ReactElement {
    const { mutate, isPending } = useMutation({
        mutationFn: resendCode,
        onSuccess: () => showToast('A new code is on its way.'),
        onError: (error) => showErrorToast(describeError(error)),
    });
    return <Button label="Send a new code" variant="text" isBusy={isPending} onPress={mutate} />;
}
