import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { Button, Sheet } from '../../../components/ui';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

const HEX_COLOR_LENGTH = '#RRGGBB'.length;

interface ColorSheetProps {
    readonly initialColor: string;
    readonly onChoose: (color: string) => void;
    readonly onClose: () => void;
}

export function ColorSheet({ initialColor, onChoose, onClose }: ColorSheetProps): ReactElement {
    const styles = useStyles();
    const [color, setColor] = useState(initialColor);
    function chooseColor(): void {
        onClose();
        onChoose(color);
    }
    return (
        <Sheet
            title="Choose a colour"
            onClose={onClose}
            footer={
                <View style={styles.footer}>
                    <View style={[styles.preview, { backgroundColor: color }]} />
                    <Button label="Use this colour" onPress={chooseColor} style={styles.button} />
                </View>
            }
        >
            <ColorPicker
                value={initialColor}
                boundedThumb
                sliderThickness={sizes.touchTarget}
                thumbSize={32}
                onCompleteJS={({ hex }) => setColor(hex.slice(0, HEX_COLOR_LENGTH).toUpperCase())}
                style={styles.picker}
            >
                <Panel1 accessibilityLabel="Shade" style={styles.panel} />
                <HueSlider accessibilityLabel="Hue" style={styles.slider} />
            </ColorPicker>
        </Sheet>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    picker: { gap: spacing.md },
    panel: { height: 150, borderRadius: radii.control },
    slider: { borderRadius: radii.control },
    footer: { flexDirection: 'row', gap: spacing.md },
    preview: {
        width: sizes.control,
        borderRadius: radii.control,
        borderWidth: sizes.border,
        borderColor: colors.border,
    },
    button: { flex: 1 },
}));
