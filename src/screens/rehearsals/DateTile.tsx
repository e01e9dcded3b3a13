import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import { createThemedStyles, radii, spacing } from '../../theme';

const MAX_FONT_SCALE = 1.3;

interface DateTileProps {
    readonly date: string;
    readonly tone: 'today' | 'upcoming' | 'past';
}

const TEXT_COLORS = { today: 'onPrimary', upcoming: 'primary', past: 'textSecondary' } as const;

export function DateTile({ date, tone }: DateTileProps): ReactElement {
    const styles = useStyles();
    const textProps = { color: TEXT_COLORS[tone], maxFontSizeMultiplier: MAX_FONT_SCALE };
    return (
        <View style={[styles.tile, styles[tone]]}>
            <Text variant="captionStrong" {...textProps} style={styles.weekday}>
                {format(date, 'EEE').toUpperCase()}
            </Text>
            <Text variant="heading" {...textProps} style={styles.day}>
                {format(date, 'd')}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    tile: { minWidth: 52, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.control },
    today: { backgroundColor: colors.primary },
    upcoming: { backgroundColor: colors.primaryContainer },
    past: { backgroundColor: colors.inputBackground },
    weekday: { letterSpacing: 0.5 },
    day: { fontSize: 22 },
}));
