import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { TransportStatus } from '../../playback/Transport';
import { createThemedStyles, radii, useTheme } from '../../theme';
import { Icon, Touchable } from '../ui';

const BUTTON_SIZE = 56;

interface PlayButtonProps {
    readonly status: TransportStatus;
    readonly onPress: () => void;
    /** Shows progress instead of the pause sign while `status` is `starting`. */
    readonly isLoading?: boolean;
    readonly isDisabled?: boolean;
    readonly playLabel?: string;
}

export function PlayButton(props: PlayButtonProps): ReactElement {
    const { status, onPress, isLoading = false, isDisabled, playLabel = 'Play' } = props;
    const styles = useStyles();
    const { colors } = useTheme();
    const isPaused = status === 'paused';
    return (
        <Touchable
            aria-label={isPaused ? playLabel : 'Pause'}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.button, isPaused && styles.playButton]}
        >
            {isLoading && !isPaused ? (
                <ActivityIndicator color={colors.onPrimary} aria-hidden />
            ) : (
                <Icon name={isPaused ? 'play' : 'pause'} size={28} color="onPrimary" />
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    button: {
        width: BUTTON_SIZE,
        height: BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
    },
    // A triangle's visual centre is left of the centre of its box.
    playButton: { paddingLeft: 3 },
}));
