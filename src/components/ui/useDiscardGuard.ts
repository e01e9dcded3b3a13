import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirmDiscardChanges } from './dialogs';

/**
 * Asks before the screen is removed while `hasUnsavedChanges`. Returns a function to call after a successful save and
 * before navigating away, which turns the question off.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
    const navigation = useNavigation();
    const isRemovalAllowedRef = useRef(false);
    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        if (isRemovalAllowedRef.current || (await confirmDiscardChanges())) {
            navigation.dispatch(data.action);
        }
    });
    return useCallback(() => {
        isRemovalAllowedRef.current = true;
    }, []);
}
