import { toDisplayUnits } from '../fonts/glyphs';
import { getAdvance, getBundledAdvance } from '../fonts/textMetrics';
import type { TextSpan } from '../layout/symbols/inlineText';
import type { TextRun } from './displayList';

// Kana, CJK ideographs and Hangul syllables.
const UNJOINED_SCRIPT = /[\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fff\uac00-\ud7a3]/;
// Phones shape a run before they position it, so a final "f" would form a ligature with the next word's first letter.
const WORD_FINAL_F = /f( |$)/;

/** Scripts that join or reorder their letters must be shaped as a whole by the platform. */
function canPositionCharacters({ text, font }: TextSpan): boolean {
    for (let index = 0; index < text.length; index++) {
        if (getBundledAdvance(text.charCodeAt(index), font) === 0 && !UNJOINED_SCRIPT.test(text[index])) {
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

function mergeSpans(spans: readonly TextSpan[], offsetY: number): TextRun {
    let text = '';
    const positions: number[] = [];
    for (const span of spans) {
        let x = span.x;
        for (let index = 0; index < span.text.length; index++) {
            const character = span.text[index];
            // SVG collapses spaces, which would shift the positions.
            if (character !== ' ') {
                text += character;
                positions.push(toDisplayUnits(x));
            }
            x += getAdvance(span.text.charCodeAt(index), span.font) * span.fontSize;
        }
    }
    return createRun(spans[0], text, positions, offsetY);
}

/** Merges the spans of each baseline and font into one run, since every run costs the view native nodes. */
export function createTextRuns(spans: readonly TextSpan[], offsetY: number): TextRun[] {
    const separateLines: TextSpan[][] = [];
    const mergeableLines: TextSpan[][] = [];
    for (const span of spans) {
        const isMergeable = canPositionCharacters(span) && !WORD_FINAL_F.test(span.text);
        const line = isMergeable ? mergeableLines.findLast((other) => isOnSameLine(other[0], span)) : undefined;
        if (line) {
            line.push(span);
        } else {
            (isMergeable ? mergeableLines : separateLines).push([span]);
        }
    }
    return [...mergeableLines, ...separateLines].map((line) =>
        line.length > 1
            ? mergeSpans(line, offsetY)
            : createRun(line[0], line[0].text, [toDisplayUnits(line[0].x)], offsetY),
    );
}
