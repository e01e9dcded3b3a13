import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSubmit } from '../../components/app/FormSubmit';
import { ResendCodeButton } from '../../components/app/ResendCodeButton';
import { CODE_INPUT } from '../../components/app/inputPresets';
import { FormTextField, Screen, showToast, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useServerForm } from '../../hooks/account/useServerForm';
import { useSession } from '../../hooks/useSession';
import { mailedCodeSchema } from '../../services/session/credentialSchemas';

const verificationSchema = z.object({ verificationCode: mailedCodeSchema });

export function VerifyEmailScreen(): ReactElement {
    const navigation = useNavigation();
    const session = useSession();
    const { email } = useCurrentUser();
    const { form, ...submission } = useServerForm({
        schema: verificationSchema,
        defaultValues: { verificationCode: '' },
        async send({ verificationCode }) {
            await session.verifyEmail(verificationCode);
            showToast('Your email is verified.');
            navigation.goBack();
        },
        fieldFailures: { invalid_code: { field: 'verificationCode' } },
    });
    return (
        <Screen title="Verify your email" onBack={navigation.goBack}>
            <Text color="textSecondary">
                Enter the code we sent to {email}. Workspaces that invited this address will then appear.
            </Text>
            <FormTextField
                control={form.control}
                name="verificationCode"
                label="Code"
                hint="A code works for 15 minutes."
                {...CODE_INPUT}
                onSubmitEditing={submission.submit}
            />
            <FormSubmit label="Verify" {...submission} />
            <ResendCodeButton resendCode={() => session.resendVerification()} />
        </Screen>
    );
}
