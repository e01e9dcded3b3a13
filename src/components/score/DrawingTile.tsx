import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import type { Drawing } from '../../notation/engraving/displayList';
import { TEXT_FONT_FAMILIES } from '../../notation/fonts/textMetrics';
import { useTheme } from '../../theme';
import { getTileHeight } from './tiles';

const STAFF_LINE_OPACITY = 0.72;

interface DrawingTileProps {
    readonly drawing: Drawing;
    readonly tileIndex: number;
}

/** One horizontal band of a system or title, placed within a view of the drawing's size. */
export const DrawingTile = memo(function DrawingTile({ drawing, tileIndex }: DrawingTileProps): ReactElement {
    const { colors } = useTheme();
    const { displayList, widthPx, heightPx } = drawing;
    const tileHeightPx = getTileHeight(heightPx);
    const unitsPerPixel = displayList.width / widthPx;
    const height = tileHeightPx * unitsPerPixel;
    const top = tileIndex * height;
    const bottom = top + height;
    return (
        <Svg
            width={widthPx}
            height={tileHeightPx}
            viewBox={`0 ${top} ${displayList.width} ${height}`}
            style={[styles.tile, { top: tileIndex * tileHeightPx }]}
        >
            {displayList.paths
                .filter((path) => path.top < bottom && path.bottom > top)
                .map(({ data, offsetY, role }, index) => (
                    <Path
                        key={index}
                        testID={role === 'staffLines' ? 'staff-lines' : undefined}
                        d={data}
                        transform={`translate(0 ${offsetY})`}
                        fill={colors.notation}
                        fillOpacity={role === 'staffLines' ? STAFF_LINE_OPACITY : 1}
                    />
                ))}
            {displayList.texts
                .filter(({ y, fontSize }) => y - fontSize < bottom && y + fontSize > top)
                .map(({ text, x, y, font, fontSize }, index) => (
                    <SvgText
                        key={index}
                        x={x.join(' ')}
                        y={y}
                        fontFamily={TEXT_FONT_FAMILIES[font]}
                        fontSize={fontSize}
                        fill={colors.notation}
                    >
                        {text}
                    </SvgText>
                ))}
        </Svg>
    );
});

const styles = StyleSheet.create({
    tile: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
