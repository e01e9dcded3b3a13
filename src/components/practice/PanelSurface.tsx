import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MaxFontScaleContext, maxFontScales, radii, shadows, sizes, spacing } from '../../theme';
import { useToastClearance } from '../ui';

const TWO_COLUMN_MIN_WIDTH = 640;
const NARROW_MAX_WIDTH = 360;
const MAX_CONTENT_WIDTH = 880;

/** True in landscape and on tablets, where a panel spreads sideways to leave the height to the music. */
export function useIsTwoColumnPanel(): boolean {
    return useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
}

interface PanelSurfaceProps {
    readonly label: string;
    readonly children: ReactNode;
}

/** The background of a panel at the bottom of the score, with its safe area. */
export function PanelSurface({ label, children }: PanelSurfaceProps): ReactElement {
    const styles = useStyles();
    const handleLayout = useToastClearance();
    const insets = useSafeAreaInsets();
    const margin = useWindowDimensions().width < NARROW_MAX_WIDTH ? spacing.md : spacing.page;
    const padding = {
        paddingLeft: insets.left + margin,
        paddingRight: insets.right + margin,
        paddingBottom: Math.max(insets.bottom, spacing.md),
    };
    return (
        <View role="region" aria-label={label} onLayout={handleLayout} style={[styles.surface, padding]}>
            <View style={styles.content}>
                <MaxFontScaleContext value={maxFontScales.panel}>{children}</MaxFontScaleContext>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    surface: {
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        borderWidth: sizes.border,
        borderBottomWidth: 0,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        boxShadow: shadows.floating,
    },
    content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
