import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { DISPLAY_UNITS_PER_SPACE, getGlyphPath } from '../../notation/fonts/glyphs';
import { useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';

const WIDTH = 200;
const HEIGHT = 124;
const STAFF_SPACE = 12;
const TOP_LINE_Y = HEIGHT / 2 - 2 * STAFF_SPACE;
const STAFF_LINES_PATH = [0, 1, 2, 3, 4].map((line) => `M0 ${TOP_LINE_Y + line * STAFF_SPACE}h${WIDTH}`).join('');
const CLEF_PATH = getGlyphPath('gClef');

/** A staff over a tinted disc, holding a clef and a whole rest, or `icon`. */
export function StaffIllustration({ icon }: { readonly icon?: IconName }): ReactElement {
    const { colors } = useTheme();
    const disc = <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={HEIGHT / 2} fill={colors.primaryContainer} />;
    return (
        <View aria-hidden>
            <Svg width={WIDTH} height={HEIGHT}>
                {!icon && disc}
                <Path d={STAFF_LINES_PATH} stroke={colors.primary} strokeOpacity={0.35} strokeWidth={1.3} />
                {icon ? (
                    disc
                ) : (
                    <>
                        <Path
                            d={CLEF_PATH}
                            transform={`translate(60 ${TOP_LINE_Y + 3 * STAFF_SPACE}) scale(${STAFF_SPACE / DISPLAY_UNITS_PER_SPACE})`}
                            fill={colors.primary}
                        />
                        <Rect
                            x={118}
                            y={TOP_LINE_Y + STAFF_SPACE}
                            width={14}
                            height={6.5}
                            rx={1}
                            fill={colors.primary}
                        />
                    </>
                )}
            </Svg>
            {icon && (
                <View style={[StyleSheet.absoluteFill, styles.icon]}>
                    <Icon name={icon} size={52} color="primary" />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    icon: { alignItems: 'center', justifyContent: 'center' },
});
