import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/ui';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';

export function VerifyEmailBanner(): ReactElement | null {
    const navigation = useNavigation();
    if (useCurrentUser().emailVerified) {
        return null;
    }
    return (
        <Banner
            tone="primary"
            icon="mail-unread-outline"
            message="Verify your email to join workspaces."
            action={{ label: 'Verify', onPress: () => navigation.navigate('VerifyEmail') }}
        />
    );
}
