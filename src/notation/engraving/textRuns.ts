import { toDisplayUnits } from '../fonts/glyphs';
import { getBundledAdvances, getFallbackAdvance } from '../fonts/textMetrics';
import type { TextSpan } from '../layout/symbols/inlineText';
import type { TextRun } from './displayList';

// Kana, CJK ideographs and Hangul syllables.
const UNJOINED_SCRIPT = /[\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fff\uac00-\ud7a3]/;
// Phones shape a run before they position it, so a final "f" would form a ligature with the next word's first letter.
const WORD_FINAL_F = /f( |$)/;
const SPACE_CODE_UNIT = 0x20;

/** Scripts that join or reorder their letters must be shaped as a whole by the platform. */
function canPositionCharacters({ text, font }: TextSpan): boolean {
    const advances = getBundledAdvances(font);
    for (let index = 0; index < text.length; index++) {
        if (!advances[text.charCodeAt(index)] && !UNJOINED_SCRIPT.test(text[index])) {
            return false;
        }
    }
    return true;
}

function isOnSameLine(first: TextSpan, second: TextSpan): boolean {
    return first.y === second.y && first.font === second.font && first.fontSize === second.fontSize;
}

function createRun({ font, fontSize, y }: TextSpan, text: string, x: number[], offsetY: number): TextRun {
    return { text, x, y: toDisplayUnits(y + offsetY), font, fontSize: toDisplayUnits(fontSize) };
}

/** `spans` have the same font and size. */
function mergeSpans(spans: readonly TextSpan[], offsetY: number): TextRun {
    const first = spans[0];
    if (spans.length === 1) {
        return createRun(first, first.text, [toDisplayUnits(first.x)], offsetY);
    }
    const { font, fontSize } = first;
    const advances = getBundledAdvances(font);
    const text = spans.map((span) => span.text).join('');
    const positions: number[] = [];
    for (const span of spans) {
        let x = span.x;
        for (let index = 0; index < span.text.length; index++) {
            const codeUnit = span.text.charCodeAt(index);
            if (codeUnit !== SPACE_CODE_UNIT) {
                positions.push(toDisplayUnits(x));
            }
            x += (advances[codeUnit] || getFallbackAdvance(codeUnit)) * fontSize;
        }
    }
    // SVG collapses spaces, which would shift the positions.
    return createRun(first, text.replaceAll(' ', ''), positions, offsetY);
}

/** Merges the spans of each baseline and font into one run, since every run costs the view native nodes. */
export function createTextRuns(spans: readonly TextSpan[], offsetY: number): TextRun[] {
    if (spans.length === 0) {
        return [];
    }
    const separateLines: TextSpan[][] = [];
    const mergeableLines: TextSpan[][] = [];
    let line: TextSpan[] | undefined;
    for (const span of spans) {
        if (!canPositionCharacters(span) || WORD_FINAL_F.test(span.text)) {
            separateLines.push([span]);
            continue;
        }
        // Most spans continue the line of the previous one.
        if (!line || !isOnSameLine(line[0], span)) {
            line = mergeableLines.find((other) => isOnSameLine(other[0], span));
        }
        if (line) {
            line.push(span);
        } else {
            mergeableLines.push([span]);
        }
    }
    return mergeableLines.concat(separateLines).map((lineSpans) => mergeSpans(lineSpans, offsetY));
}
