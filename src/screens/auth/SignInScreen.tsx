import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';
import { FormSubmit } from '../../components/app/FormSubmit';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT } from '../../components/app/inputPresets';
import { Banner, Button, FormTextField, Screen, SegmentedControl, Text, useIsStackedLayout } from '../../components/ui';
import { useServerForm } from '../../hooks/account/useServerForm';
import { useSession, useSessionState } from '../../hooks/useSession';
import {
    currentPasswordSchema,
    displayNameSchema,
    emailSchema,
    newPasswordSchema,
} from '../../services/session/credentialSchemas';
import { sizes, spacing } from '../../theme';

/** In a lower window the wordmark would push the form off the screen, so it stands beside the form. */
const MIN_STACKED_WINDOW_HEIGHT = 480;
const LOGO_SIZE = 88;

const MODES = [
    { value: 'signIn', label: 'Sign in' },
    { value: 'signUp', label: 'Create account' },
] as const;

type Mode = (typeof MODES)[number]['value'];

const signInSchema = z.object({ displayName: z.string(), email: emailSchema, password: currentPasswordSchema });
const signUpSchema = z.object({ displayName: displayNameSchema, email: emailSchema, password: newPasswordSchema });

function Wordmark(): ReactElement {
    return (
        <View style={styles.wordmark}>
            <Image source={require('../../../assets/logo.png')} aria-hidden style={styles.logo} />
            <Text variant="display" role="heading" style={styles.name}>
                Rastrum
            </Text>
            <Text variant="secondary" align="center">
                Your scores, on every stand.
            </Text>
        </View>
    );
}

export function SignInScreen(): ReactElement {
    const navigation = useNavigation();
    const session = useSession();
    const sessionState = useSessionState();
    const expiredUser = sessionState.status === 'signedOut' ? sessionState.expiredUser : null;
    const [mode, setMode] = useState<Mode>('signIn');
    const isSignUp = mode === 'signUp';

    const { form, ...submission } = useServerForm({
        schema: isSignUp ? signUpSchema : signInSchema,
        defaultValues: { displayName: '', email: expiredUser?.email ?? '', password: '' },
        send: ({ displayName, ...credentials }) =>
            isSignUp ? session.signUp({ displayName, ...credentials }) : session.signIn(credentials),
        fieldFailures: {
            invalid_credentials: { field: 'password', message: 'That email and password don’t match.' },
            email_taken: { field: 'email' },
        },
    });

    function changeMode(nextMode: Mode): void {
        setMode(nextMode);
        form.clearErrors();
    }

    const { height } = useWindowDimensions();
    const isSideBySide = !useIsStackedLayout(sizes.readableWidth) && height < MIN_STACKED_WINDOW_HEIGHT;

    return (
        <Screen>
            <View style={[styles.page, isSideBySide && styles.sideBySide]}>
                <Wordmark />
                <View style={styles.form}>
                    {expiredUser && (
                        <>
                            <Banner message="Your session has ended. Your scores and changes are safe on this device." />
                            <Button
                                label="Keep reading offline"
                                variant="secondary"
                                onPress={() => session.continueOffline()}
                            />
                        </>
                    )}
                    <SegmentedControl label="Account" options={MODES} value={mode} onChange={changeMode} />
                    {isSignUp && (
                        <FormTextField
                            control={form.control}
                            name="displayName"
                            label="Name"
                            autoComplete="name"
                            autoCapitalize="words"
                            returnKeyType="next"
                            onSubmitEditing={() => form.setFocus('email')}
                        />
                    )}
                    <FormTextField
                        control={form.control}
                        name="email"
                        label="Email"
                        {...EMAIL_INPUT}
                        returnKeyType="next"
                        onSubmitEditing={() => form.setFocus('password')}
                    />
                    <FormTextField
                        control={form.control}
                        name="password"
                        label="Password"
                        {...(isSignUp ? NEW_PASSWORD_INPUT : CURRENT_PASSWORD_INPUT)}
                        returnKeyType="go"
                        onSubmitEditing={submission.submit}
                    />
                    <FormSubmit label={isSignUp ? 'Create account' : 'Sign in'} {...submission} />
                    {!isSignUp && (
                        <Button
                            label="Forgot password?"
                            variant="text"
                            onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
                        />
                    )}
                </View>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { alignItems: 'center', marginVertical: 'auto', gap: spacing.md },
    sideBySide: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xl, paddingTop: spacing.lg },
    form: { width: '100%', maxWidth: sizes.dialogWidth, flexShrink: 1, gap: spacing.md },
    wordmark: { alignItems: 'center', marginTop: spacing.lg, marginBottom: spacing.lg },
    logo: { width: LOGO_SIZE, height: LOGO_SIZE, marginBottom: spacing.lg },
    name: { fontSize: 36, lineHeight: 46 },
});
