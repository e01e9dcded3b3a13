import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { Icon, type IconName } from './Icon';
import { StaffIllustration } from './StaffIllustration';
import { Text } from './Text';

/** Most local reads finish sooner, and a spinner would only flash. */
const LOADING_DELAY_MS = 200;
/** In a lower window, or with large text, a picture would push the action off the screen. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 600;

interface StateAction {
    readonly label: string;
    readonly icon?: IconName;
    readonly onPress: () => void;
}

interface EmptyStateProps {
    readonly title: string;
    readonly message: string;
    /** Drawn on the staff instead of the clef. */
    readonly icon?: IconName;
    readonly action?: StateAction;
    readonly secondaryAction?: StateAction;
    /** Omits the illustration, for a section or a sheet. */
    readonly isCompact?: boolean;
}

export function EmptyState({ icon, isCompact = false, ...contentProps }: EmptyStateProps): ReactElement {
    return (
        <StateLayout
            {...contentProps}
            isCompact={isCompact}
            picture={!isCompact && <StaffIllustration icon={icon} />}
        />
    );
}

interface ErrorStateProps {
    readonly title?: string;
    readonly message?: string;
    readonly icon?: IconName;
    readonly onRetry?: () => void;
    readonly secondaryAction?: StateAction;
}

export function ErrorState({
    title = 'That didn’t load',
    message = 'Nothing has been lost. Try again in a moment.',
    icon = 'alert-circle-outline',
    onRetry,
    secondaryAction,
}: ErrorStateProps): ReactElement {
    const styles = useStyles();
    return (
        <StateLayout
            title={title}
            message={message}
            action={onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }}
            secondaryAction={secondaryAction}
            picture={
                <View style={styles.errorBadge}>
                    <Icon name={icon} size={40} color="danger" />
                </View>
            }
        />
    );
}

export function LoadingState({ label = 'Loading' }: { readonly label?: string }): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <FadeInView delayMs={LOADING_DELAY_MS} style={styles.container}>
            <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
            <Text variant="secondary" align="center" aria-hidden>
                {label}…
            </Text>
        </FadeInView>
    );
}

interface StateLayoutProps extends Omit<EmptyStateProps, 'icon'> {
    readonly picture: ReactNode;
}

function StateLayout({ picture, title, message, action, secondaryAction, isCompact }: StateLayoutProps): ReactElement {
    const styles = useStyles();
    const { height, fontScale } = useWindowDimensions();
    return (
        <View style={styles.container}>
            {height / fontScale >= MIN_ILLUSTRATED_WINDOW_HEIGHT && picture}
            <View style={styles.column}>
                <Text variant={isCompact ? 'scoreTitle' : 'display'} role="heading" align="center">
                    {title}
                </Text>
                <Text variant="secondary" align="center" style={styles.message}>
                    {message}
                </Text>
            </View>
            {(action ?? secondaryAction) && (
                <View style={[styles.column, styles.actions]}>
                    {action && <Button {...action} variant={isCompact ? 'secondary' : 'primary'} />}
                    {secondaryAction && <Button {...secondaryAction} variant="text" />}
                </View>
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.page,
        paddingVertical: spacing.xl,
    },
    column: { width: '100%', maxWidth: 340, gap: spacing.sm },
    actions: { maxWidth: 308, gap: spacing.xs },
    message: { fontSize: 15, lineHeight: 22 },
    errorBadge: {
        width: 88,
        height: 88,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.dangerContainer,
    },
}));
