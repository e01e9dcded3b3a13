import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { FadeInView } from './FadeInView';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

interface DialogProps {
    readonly title: string;
    readonly message?: string;
    readonly onCancel: () => void;
    /** False keeps a stray tap outside the dialog from discarding typed text. */
    readonly cancelsOnBackdropPress?: boolean;
    readonly children: ReactNode;
}

export function Dialog({
    title,
    message,
    onCancel,
    cancelsOnBackdropPress = true,
    children,
}: DialogProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    useHardwareBack(onCancel);
    return (
        <FadeInView style={[StyleSheet.absoluteFill, styles.backdrop]}>
            <Pressable
                aria-hidden
                tabIndex={-1}
                disabled={!cancelsOnBackdropPress}
                onPress={onCancel}
                style={StyleSheet.absoluteFill}
            />
            <KeyboardAvoidingView behavior="padding" style={[styles.centered, { paddingTop: insets.top }]}>
                <View
                    role="alertdialog"
                    aria-modal
                    aria-label={title}
                    onAccessibilityEscape={onCancel}
                    style={styles.dialog}
                >
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        bounces={false}
                        contentContainerStyle={styles.content}
                    >
                        <View style={styles.header}>
                            <Text variant="heading" role="heading">
                                {title}
                            </Text>
                            {message !== undefined && <Text color="textSecondary">{message}</Text>}
                        </View>
                        {children}
                    </ScrollView>
                </View>
            </KeyboardAvoidingView>
        </FadeInView>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    backdrop: { backgroundColor: colors.backdrop },
    centered: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.page,
        pointerEvents: 'box-none',
    },
    dialog: {
        flexShrink: 1,
        width: '100%',
        maxWidth: sizes.dialogWidth,
        marginVertical: spacing.lg,
        overflow: 'hidden',
        borderRadius: radii.sheet,
        borderWidth: sizes.border,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    content: { gap: spacing.page, padding: spacing.page },
    header: { gap: spacing.sm },
}));
