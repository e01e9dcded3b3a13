import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStableCallback } from './useStableCallback';

/** Consumes Android's back button while `isEnabled`. The handler that was enabled last runs alone. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
    const handleBack = useStableCallback(onBack);
    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [handleBack, isEnabled]);
}
