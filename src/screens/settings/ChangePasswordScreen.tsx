import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSubmit } from '../../components/app/FormSubmit';
import { CURRENT_PASSWORD_INPUT, NEW_PASSWORD_INPUT } from '../../components/app/inputPresets';
import { FormTextField, Screen, showToast, Text } from '../../components/ui';
import { useServerForm } from '../../hooks/account/useServerForm';
import { useSession } from '../../hooks/useSession';
import { currentPasswordSchema, newPasswordSchema } from '../../services/session/credentialSchemas';

const passwordChangeSchema = z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen(): ReactElement {
    const navigation = useNavigation();
    const session = useSession();
    const { form, ...submission } = useServerForm({
        schema: passwordChangeSchema,
        defaultValues: { currentPassword: '', newPassword: '' },
        async send(values) {
            await session.changePassword(values);
            showToast('Password changed.');
            navigation.goBack();
        },
        fieldFailures: {
            invalid_credentials: { field: 'currentPassword', message: 'That isn’t your current password.' },
        },
    });
    return (
        <Screen
            title="Change password"
            subtitle="Your other devices will ask you to sign in again."
            onBack={navigation.goBack}
        >
            <FormTextField
                control={form.control}
                name="currentPassword"
                label="Current password"
                {...CURRENT_PASSWORD_INPUT}
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('newPassword')}
            />
            <FormTextField
                control={form.control}
                name="newPassword"
                label="New password"
                {...NEW_PASSWORD_INPUT}
                returnKeyType="go"
                onSubmitEditing={submission.submit}
            />
            <FormSubmit label="Change password" {...submission} />
            <Text variant="secondary" align="center">
                If you don’t remember it, sign out and choose “Forgot password?”.
            </Text>
        </Screen>
    );
}
