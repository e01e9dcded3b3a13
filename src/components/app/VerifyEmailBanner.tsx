import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSessionState } from '../../hooks/useSession';
import { Banner } from '../ui';

/** The server activates an invite only for a verified address. */
export function VerifyEmailBanner(): ReactElement | null {
    const navigation = useNavigation();
    const session = useSessionState();
    if (session.status !== 'signedIn' || session.user.emailVerified) {
        return null;
    }
    return (
        <Banner
            tone="primary"
            icon="mail-outline"
            message="Been invited? Verify your email address to join."
            action={{ label: 'Verify', onPress: () => navigation.navigate('VerifyEmail') }}
        />
    );
}
