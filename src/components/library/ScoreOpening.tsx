import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { Drawing } from '../../notation/engraving/displayList';
import { useTheme } from '../../theme';
import { DrawingTile } from '../score/DrawingTile';

/** Constant, so that a list does not shift when an opening loads. */
const HEIGHT = 52;
const FADE_WIDTH = 36;
const PLACEHOLDER_LINES_PATH = [16, 21, 26, 31, 36].map((y) => `M0 ${y}h240`).join('');

interface ScoreOpeningProps {
    /** Null draws an empty staff, for a score whose file is not on this device. */
    readonly opening: Drawing | null;
}

/** A score's first measures on a `surface` ground, fading out where they are cut off. */
export const ScoreOpening = memo(function ScoreOpening({ opening }: ScoreOpeningProps): ReactElement {
    const { colors } = useTheme();
    const gradientId = useId();
    return (
        <View aria-hidden testID={opening ? 'score-opening' : undefined} style={styles.frame}>
            {opening ? (
                <EngravedOpening opening={opening} />
            ) : (
                <Svg width={240} height={HEIGHT}>
                    <Path d={PLACEHOLDER_LINES_PATH} stroke={colors.border} />
                </Svg>
            )}
            <Svg width={FADE_WIDTH} height={HEIGHT} style={styles.fade}>
                <Defs>
                    <LinearGradient id={gradientId} x1="0" x2="1" y1="0" y2="0">
                        <Stop offset="0" stopColor={colors.surface} stopOpacity={0} />
                        <Stop offset="1" stopColor={colors.surface} stopOpacity={1} />
                    </LinearGradient>
                </Defs>
                <Rect width={FADE_WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
});

function EngravedOpening({ opening }: { readonly opening: Drawing }): ReactElement {
    const scale = Math.min(1, HEIGHT / opening.heightPx);
    const [widthPx, heightPx] = [opening.widthPx * scale, opening.heightPx * scale];
    return (
        <View style={{ width: widthPx, height: heightPx }}>
            <DrawingTile drawing={{ ...opening, widthPx, heightPx }} tileIndex={0} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { height: HEIGHT, alignItems: 'flex-start', justifyContent: 'center', overflow: 'hidden' },
    fade: { position: 'absolute', top: 0, right: 0 },
});
