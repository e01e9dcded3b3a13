import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import type { Theme } from '../../theme';

const HALF_WIDTH = 70;
const HEIGHT = 76;
const STAFF_LINES_PATH = [22, 30, 38, 46, 54].map((y) => `M0 ${y}h${HALF_WIDTH}`).join('');
const NOTE_XS = [20, 50];

interface HalfProps {
    readonly theme: Theme;
    readonly offsetX: number;
    readonly noteYs: readonly number[];
}

function PreviewHalf({ theme: { colors }, offsetX, noteYs }: HalfProps): ReactElement {
    const stemsPath = NOTE_XS.map((x, index) => `M${x + 4.5} ${noteYs[index] - 1}v-26`).join('');
    return (
        <G transform={`translate(${offsetX} 0)`}>
            <Rect width={HALF_WIDTH + 1} height={HEIGHT} fill={colors.scoreBackground} />
            <Path d={STAFF_LINES_PATH} stroke={colors.notation} strokeOpacity={0.6} strokeWidth={0.8} />
            <Path d={stemsPath} stroke={colors.notation} strokeWidth={1.1} />
            {NOTE_XS.map((x, index) => (
                <Ellipse
                    key={x}
                    rx={5.2}
                    ry={3.7}
                    transform={`translate(${x} ${noteYs[index]}) rotate(-20)`}
                    fill={colors.notation}
                />
            ))}
        </G>
    );
}

interface ThemePreviewProps {
    readonly leftTheme: Theme;
    readonly rightTheme: Theme;
}

/** Four notes on a staff, each half in one theme's score colours. */
export function ThemePreview({ leftTheme, rightTheme }: ThemePreviewProps): ReactElement {
    return (
        <View style={styles.picture}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${2 * HALF_WIDTH} ${HEIGHT}`}>
                <PreviewHalf theme={leftTheme} offsetX={0} noteYs={[54, 46]} />
                <PreviewHalf theme={rightTheme} offsetX={HALF_WIDTH} noteYs={[50, 42]} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    picture: { width: '100%', aspectRatio: (2 * HALF_WIDTH) / HEIGHT },
});
