import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { playHaptic } from './haptics';
import { useOverlayStore, type ToastMessage } from './overlayStore';
import { useIsWideLayout } from './useIsWideLayout';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and the viewer's toolbar. */
const MIN_BOTTOM_OFFSET = 108;
/** A wide layout has a side rail, and a toolbar of one row. */
const WIDE_MIN_BOTTOM_OFFSET = 72;

/** Replaces the visible toast. */
export function showToast(message: string, action?: ToastMessage['action']): void {
    useOverlayStore.setState({ toast: { message, action } });
}

export function showUndoToast(message: string, onUndo: () => void): void {
    showToast(message, { label: 'Undo', onPress: onUndo });
}

export function showErrorToast(message: string, action?: ToastMessage['action']): void {
    playHaptic('error');
    useOverlayStore.setState({ toast: { message, action, isError: true } });
}

function hideToast(): void {
    useOverlayStore.setState({ toast: null });
}

export function Toast({ toast }: { readonly toast: ToastMessage }): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { dialogs, openSheetIds, toastClearance } = useOverlayStore();
    const minBottomOffset = useIsWideLayout() ? WIDE_MIN_BOTTOM_OFFSET : MIN_BOTTOM_OFFSET;
    const { message, action, isError } = toast;
    // A sheet or a dialog has its buttons where the toast would be.
    const position =
        dialogs.length + openSheetIds.length > 0
            ? { top: insets.top + spacing.sm }
            : { bottom: insets.bottom + Math.max(minBottomOffset, toastClearance + spacing.md) };

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(hideToast, toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <View style={[styles.container, position]}>
            <View role={isError ? 'alert' : 'status'} style={styles.toast}>
                <View style={styles.message}>
                    {isError && <Icon name="alert-circle" size={20} color="onInverseSurface" />}
                    <Text variant="secondary" color="onInverseSurface" style={styles.messageText}>
                        {message}
                    </Text>
                </View>
                {action && (
                    <Touchable
                        onPress={() => {
                            hideToast();
                            action.onPress();
                        }}
                        style={styles.action}
                    >
                        <Text variant="label" color="inversePrimary">
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </View>
        </View>
    );
}

// Only the action takes touches, so a toast never blocks the controls under it.
const useStyles = createThemedStyles(({ colors }) => ({
    container: {
        position: 'absolute',
        left: spacing.page,
        right: spacing.page,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    toast: {
        width: '100%',
        maxWidth: sizes.dialogWidth,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.control,
        backgroundColor: colors.inverseSurface,
        boxShadow: shadows.floating,
        pointerEvents: 'box-none',
    },
    message: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.card,
        pointerEvents: 'none',
    },
    messageText: { flex: 1 },
    action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
