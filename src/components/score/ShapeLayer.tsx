import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { clamp, expandBox, mergeBoxes } from '../../notation/anchors/geometry';
import { buildHighlightPath, buildStrokePath, type AnnotationShape } from '../../notation/anchors/shapes';
import type { EngravedSystem } from '../../notation/engraving/engravedSystem';
import { DISPLAY_UNITS_PER_SPACE } from '../../notation/fonts/glyphs';
import { TEXT_FONT_FAMILIES } from '../../notation/fonts/textMetrics';
import { getHighlightOpacity, resolveInkColor, useTheme } from '../../theme';

// In staff spaces. Covers antialiasing and characters that are wider than their measured width.
const LAYER_MARGIN = 1;
// How far ink may reach above or below its system. Android cannot draw an <Svg> of unbounded size.
const MAX_OVERFLOW_PX = 900;

interface ShapeLayerProps {
    readonly shapes: readonly AnnotationShape[];
    readonly system: EngravedSystem;
    /** Limits the layer to a band of a tall system. */
    readonly clipTopPx?: number;
    readonly clipBottomPx?: number;
}

/** Draws annotations within a view that covers their system. It is only as large as they are, and may overflow it. */
export const ShapeLayer = memo(function ShapeLayer({
    shapes,
    system: { staffSpacePx, widthPx, heightPx },
    clipTopPx = -MAX_OVERFLOW_PX,
    clipBottomPx = heightPx + MAX_OVERFLOW_PX,
}: ShapeLayerProps): ReactElement | null {
    const visibleShapes = shapes.filter(
        ({ box }) => box.y * staffSpacePx < clipBottomPx && (box.y + box.height) * staffSpacePx > clipTopPx,
    );
    if (visibleShapes.length === 0) {
        return null;
    }
    const bounds = expandBox(mergeBoxes(visibleShapes.map((shape) => shape.box)), LAYER_MARGIN);
    const left = clamp(Math.floor(bounds.x * staffSpacePx), 0, widthPx - 1);
    const top = Math.max(Math.floor(bounds.y * staffSpacePx), clipTopPx);
    const width = clamp(Math.ceil((bounds.x + bounds.width) * staffSpacePx), left + 1, widthPx) - left;
    const height = Math.min(Math.ceil((bounds.y + bounds.height) * staffSpacePx), clipBottomPx) - top;
    const viewBox = [left, top, width, height].map((length) => (length * DISPLAY_UNITS_PER_SPACE) / staffSpacePx);
    return (
        <Svg width={width} height={height} viewBox={viewBox.join(' ')} style={[styles.layer, { left, top }]}>
            {visibleShapes.map((shape, index) => (
                <Shape key={index} shape={shape} />
            ))}
        </Svg>
    );
});

function Shape({ shape }: { readonly shape: AnnotationShape }): ReactElement | ReactElement[] {
    const theme = useTheme();
    const testID = `annotation-${shape.kind}`;
    if (shape.kind === 'highlight') {
        const opacity = getHighlightOpacity(theme);
        return <Path testID={testID} d={buildHighlightPath(shape.box)} fill={shape.color} fillOpacity={opacity} />;
    }
    const color = resolveInkColor(shape.color, theme);
    switch (shape.kind) {
        case 'glyph':
            return <Path testID={testID} d={shape.pathData} fill={color} />;
        case 'stroke':
            return (
                <Path
                    testID={testID}
                    d={buildStrokePath(shape.points, DISPLAY_UNITS_PER_SPACE)}
                    fill="none"
                    stroke={color}
                    strokeWidth={shape.width * DISPLAY_UNITS_PER_SPACE}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            );
        case 'text':
            return shape.lines.map(({ text, baseline }) => (
                <SvgText
                    key={baseline}
                    testID={testID}
                    x={shape.box.x * DISPLAY_UNITS_PER_SPACE}
                    y={baseline * DISPLAY_UNITS_PER_SPACE}
                    fontFamily={TEXT_FONT_FAMILIES[shape.font]}
                    fontSize={shape.fontSize * DISPLAY_UNITS_PER_SPACE}
                    fill={color}
                >
                    {text}
                </SvgText>
            ));
    }
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', pointerEvents: 'none' },
});
