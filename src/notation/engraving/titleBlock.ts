import { toDisplayUnits } from '../fonts/glyphs';
import { measureText, TEXT_ASCENT, type TextFont, wrapText } from '../fonts/textMetrics';
import { computeSideMargin } from '../layout/systemFrame';
import type { ScoreHeader } from '../model';
import type { Drawing, TextRun } from './displayList';

export type ScoreTitles = Pick<ScoreHeader, 'title' | 'subtitle' | 'composer' | 'lyricist'>;

interface BlockStyle {
    readonly font: TextFont;
    readonly fontSize: number;
    /** 0 is flush left, 0.5 centred and 1 flush right. */
    readonly alignment: number;
    readonly maxLineCount: number;
}

// The block keeps its size when the staff size changes. The lengths below are in this unit.
const UNIT_PX = 7.2;
const INDENT = 1;
const CREDITS_GAP = 2;
const TOP_MARGIN = 1.5;
const BLOCK_GAP = 0.6;
const LINE_HEIGHT = 1.22;
const MIN_WIDTH = 20;

const MOVEMENT_NUMBER = /^((No|Nr)\.? ?)?(\d+|[IVX]+)[.:]? +/;

const TITLE: BlockStyle = { font: 'serifBold', fontSize: 3, alignment: 0.5, maxLineCount: 4 };
const SUBTITLE: BlockStyle = { font: 'serif', fontSize: 1.95, alignment: 0.5, maxLineCount: 3 };
const COMPOSER: BlockStyle = { font: 'serifItalic', fontSize: 1.85, alignment: 1, maxLineCount: 3 };
const LYRICIST: BlockStyle = { ...COMPOSER, alignment: 0 };

function wrapBlock(text: string, { font, fontSize, maxLineCount }: BlockStyle, maxWidth: number): string[] {
    const lines = wrapText(text, font, fontSize, maxWidth).filter((line) => line !== '');
    return lines.length > maxLineCount ? [...lines.slice(0, maxLineCount - 1), `${lines[maxLineCount - 1]}…`] : lines;
}

function repeatsTitle(subtitle: string, title: string): boolean {
    return title.toLowerCase().includes(subtitle.replace(MOVEMENT_NUMBER, '').toLowerCase());
}

export function engraveTitleBlock({ title, subtitle, composer, lyricist }: ScoreTitles, widthPx: number): Drawing {
    const width = Math.max(MIN_WIDTH, widthPx / UNIT_PX);
    const margin = computeSideMargin(width) + INDENT;
    const textWidth = width - 2 * margin;
    const texts: TextRun[] = [];

    /** Returns the y below the block. */
    function addBlock(text: string, style: BlockStyle, top: number, maxWidth: number): number {
        const { font, fontSize, alignment } = style;
        const lines = wrapBlock(text, style, maxWidth);
        lines.forEach((line, index) => {
            const x = margin + (textWidth - measureText(line, font, fontSize)) * alignment;
            const y = toDisplayUnits(top + (index * LINE_HEIGHT + TEXT_ASCENT) * fontSize);
            texts.push({ text: line, x: [toDisplayUnits(x)], y, font, fontSize: toDisplayUnits(fontSize) });
        });
        return lines.length > 0 ? top + lines.length * LINE_HEIGHT * fontSize + BLOCK_GAP : top;
    }

    const titleBottom = addBlock(title, TITLE, TOP_MARGIN, textWidth);
    const creditsTop = addBlock(repeatsTitle(subtitle, title) ? '' : subtitle, SUBTITLE, titleBottom, textWidth);
    const creditWidth = composer && lyricist ? (textWidth - CREDITS_GAP) / 2 : textWidth;
    const height = Math.max(
        addBlock(lyricist, LYRICIST, creditsTop, creditWidth),
        addBlock(composer, COMPOSER, creditsTop, creditWidth),
    );
    return {
        displayList: { width: toDisplayUnits(width), height: toDisplayUnits(height), paths: [], texts },
        widthPx,
        heightPx: (height * widthPx) / width,
    };
}
