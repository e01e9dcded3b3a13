import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { AnnotationSymbol } from '../../../notation/anchors/symbols';
import { getGlyph, getGlyphPath, getGlyphViewBox } from '../../../notation/fonts/glyphs';

const STAFF_SPACE_PX = 11;
const MAX_WIDTH_PX = 32;

interface SymbolGlyphProps {
    readonly symbol: AnnotationSymbol;
    readonly color: string;
    readonly maxHeight?: number;
}

/** Symbols keep their relative sizes, so that a staccato dot does not fill its button. */
export function SymbolGlyph({ symbol, color, maxHeight = 26 }: SymbolGlyphProps): ReactElement {
    const { left, right, top, bottom } = getGlyph(symbol);
    const scale = Math.min(STAFF_SPACE_PX, MAX_WIDTH_PX / (right - left), maxHeight / (bottom - top));
    return (
        <Svg
            width={Math.ceil((right - left) * scale)}
            height={Math.ceil((bottom - top) * scale)}
            viewBox={getGlyphViewBox(symbol)}
        >
            <Path d={getGlyphPath(symbol)} fill={color} />
        </Svg>
    );
}
