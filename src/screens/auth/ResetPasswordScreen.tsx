import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSubmit } from '../../components/app/FormSubmit';
import { ResendCodeButton } from '../../components/app/ResendCodeButton';
import { CODE_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT } from '../../components/app/inputPresets';
import { FormTextField, Screen, showToast, Text } from '../../components/ui';
import { useServerForm } from '../../hooks/account/useServerForm';
import { useSession } from '../../hooks/useSession';
import type { RootStackParamList } from '../../navigation/routes';
import { emailSchema, mailedCodeSchema, newPasswordSchema } from '../../services/session/credentialSchemas';

const codeRequestSchema = z.object({ email: emailSchema });
const resetSchema = z.object({ resetCode: mailedCodeSchema, newPassword: newPasswordSchema });

interface CodeRequestStepProps {
    readonly email: string;
    readonly onSent: (email: string) => void;
}

function CodeRequestStep({ email, onSent }: CodeRequestStepProps): ReactElement {
    const session = useSession();
    const { form, ...submission } = useServerForm({
        schema: codeRequestSchema,
        defaultValues: { email },
        async send(values) {
            await session.requestPasswordReset(values.email);
            onSent(values.email);
        },
    });
    return (
        <>
            <Text color="textSecondary">We’ll email you a code that lets you choose a new one.</Text>
            <FormTextField
                control={form.control}
                name="email"
                label="Email"
                {...EMAIL_INPUT}
                returnKeyType="send"
                onSubmitEditing={submission.submit}
            />
            <FormSubmit label="Send code" {...submission} />
        </>
    );
}

// A reset also signs in, so the navigator leaves this screen by itself.
function NewPasswordStep({ email }: { readonly email: string }): ReactElement {
    const session = useSession();
    const { form, ...submission } = useServerForm({
        schema: resetSchema,
        defaultValues: { resetCode: '', newPassword: '' },
        async send(values) {
            await session.resetPassword({ email, ...values });
            showToast('Password changed. Your other devices were signed out.');
        },
        fieldFailures: { invalid_code: { field: 'resetCode' } },
    });
    return (
        <>
            <Text color="textSecondary">If {email} has an account, a code is on its way. It works for 15 minutes.</Text>
            <FormTextField control={form.control} name="resetCode" label="Code" {...CODE_INPUT} />
            <FormTextField
                control={form.control}
                name="newPassword"
                label="New password"
                {...NEW_PASSWORD_INPUT}
                returnKeyType="go"
                onSubmitEditing={submission.submit}
            />
            <FormSubmit label="Set new password" {...submission} />
            <ResendCodeButton resendCode={() => session.requestPasswordReset(email)} />
        </>
    );
}

export function ResetPasswordScreen({
    navigation,
    route,
}: NativeStackScreenProps<RootStackParamList, 'ResetPassword'>): ReactElement {
    const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
    return (
        <Screen title="Reset password" onBack={navigation.goBack}>
            {recipientEmail === null ? (
                <CodeRequestStep email={route.params.email} onSent={setRecipientEmail} />
            ) : (
                <NewPasswordStep email={recipientEmail} />
            )}
        </Screen>
    );
}
