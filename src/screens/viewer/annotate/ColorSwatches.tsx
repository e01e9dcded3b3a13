import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '../../../components/ui';
import {
    createThemedStyles,
    HIGHLIGHT_COLORS,
    INK_COLORS,
    radii,
    resolveInkColor,
    sizes,
    useTheme,
} from '../../../theme';

const SWATCH_SIZE = 26;
/** A narrower window drops the last preset, so that the swatches and the audience control share a row. */
const ALL_PRESETS_MIN_WIDTH = 360;
const HUE_SECTOR_COUNT = 12;

const HUE_SECTORS = Array.from({ length: HUE_SECTOR_COUNT }, (_, index) => {
    const [start, end] = [index, index + 1.1].map((step) => {
        const angle = (2 * Math.PI * step) / HUE_SECTOR_COUNT;
        return `${Math.sin(angle).toFixed(3)} ${-Math.cos(angle).toFixed(3)}`;
    });
    return { pathData: `M0 0L${start}A1 1 0 0 1 ${end}Z`, color: `hsl(${(360 * index) / HUE_SECTOR_COUNT}, 90%, 55%)` };
});

interface ColorSwatchesProps {
    readonly isHighlight: boolean;
    /** Null when there is nothing to colour. */
    readonly color: string | null;
    readonly onChange: (color: string) => void;
    readonly onOpenPicker: () => void;
}

export function ColorSwatches({ isHighlight, color, onChange, onOpenPicker }: ColorSwatchesProps): ReactElement {
    const styles = useStyles();
    const theme = useTheme();
    const allPresets = isHighlight ? HIGHLIGHT_COLORS : INK_COLORS;
    const presets = useWindowDimensions().width < ALL_PRESETS_MIN_WIDTH ? allPresets.slice(0, -1) : allPresets;
    const getShownColor = (storedColor: string): string =>
        isHighlight ? storedColor : resolveInkColor(storedColor, theme);
    const customColor = presets.some((preset) => preset.color === color) ? null : color;

    function renderSwatch(label: string, ringColor: string | null, onPress: () => void, face: ReactNode): ReactElement {
        return (
            <Touchable
                key={label}
                role="radio"
                aria-label={label}
                aria-checked={ringColor !== null}
                disabled={color === null}
                onPress={onPress}
                style={styles.target}
            >
                <View style={[styles.ring, ringColor !== null && { borderColor: getShownColor(ringColor) }]}>
                    {face}
                </View>
            </Touchable>
        );
    }

    return (
        <View role="radiogroup" aria-label="Colour" style={styles.row}>
            {presets.map((preset) =>
                renderSwatch(
                    preset.label,
                    preset.color === color ? color : null,
                    () => onChange(preset.color),
                    <View style={[styles.swatch, { backgroundColor: getShownColor(preset.color) }]} />,
                ),
            )}
            {renderSwatch(
                'Other colour',
                customColor,
                onOpenPicker,
                <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} viewBox="-1 -1 2 2">
                    {HUE_SECTORS.map((sector) => (
                        <Path key={sector.color} d={sector.pathData} fill={sector.color} />
                    ))}
                </Svg>,
            )}
        </View>
    );
}

const useStyles = createThemedStyles(() => ({
    row: { flexDirection: 'row' },
    target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
    swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: radii.pill },
}));
