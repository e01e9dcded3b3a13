import type { ReactElement } from 'react';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import type { Theme } from '../../theme';

const WIDTH = 140;
const HEIGHT = 84;
const STAFF_LINES_PATH = [26, 34, 42, 50, 58].map((y) => `M0 ${y}h${WIDTH}`).join('');
const NOTE_CENTERS = [
    { x: 28, y: 58 },
    { x: 56, y: 50 },
    { x: 84, y: 54 },
    { x: 112, y: 46 },
];

/** Four notes on a staff in a theme's score colours. It fills its parent and crops at the sides. */
export function ThemePreview({ theme: { colors } }: { readonly theme: Theme }): ReactElement {
    return (
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMid slice">
            <Rect width={WIDTH} height={HEIGHT} fill={colors.scoreBackground} />
            <Path d={STAFF_LINES_PATH} stroke={colors.notation} strokeOpacity={0.6} strokeWidth={0.8} />
            {NOTE_CENTERS.map(({ x, y }) => (
                <Ellipse
                    key={x}
                    cx={x}
                    cy={y}
                    rx={5.2}
                    ry={3.7}
                    transform={`rotate(-20 ${x} ${y})`}
                    fill={colors.notation}
                />
            ))}
            <Path
                d={NOTE_CENTERS.map(({ x, y }) => `M${x + 4.5} ${y - 1}v-26`).join('')}
                stroke={colors.notation}
                strokeWidth={1.1}
            />
        </Svg>
    );
}
