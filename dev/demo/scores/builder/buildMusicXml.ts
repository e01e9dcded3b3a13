import { writeClef, writeDirection, writeElement } from './markup';
import type { PartSource, ScoreSource } from './scoreSource';
import { DIVISIONS_PER_WHOLE, writeVoice } from './writeVoice';
import type { VoiceMeasure } from './writeVoice';

export type { ScoreSource };

const QUARTERS_PER_WHOLE = 4;

function parseTime(score: ScoreSource): number[] {
    return (score.time ?? '4/4').split('/').map(Number);
}

function writeAttributes(score: ScoreSource, part: PartSource): string {
    const [beats, beatType] = parseTime(score);
    const { transposition } = part;
    return [
        `<attributes><divisions>${DIVISIONS_PER_WHOLE / QUARTERS_PER_WHOLE}</divisions>`,
        `<key><fifths>${part.fifths ?? score.fifths ?? 0}</fifths><mode>${score.mode ?? 'major'}</mode></key>`,
        `<time><beats>${beats}</beats><beat-type>${beatType}</beat-type></time><staves>${part.staves.length}</staves>`,
        ...part.staves.map((staff, index) => writeClef(staff.clef ?? 'G', index + 1)),
        transposition
            ? `<transpose><diatonic>${transposition.steps}</diatonic><chromatic>${transposition.semitones}</chromatic></transpose>`
            : '',
        '</attributes>',
    ].join('');
}

function writeTempo({ tempo }: ScoreSource): string {
    if (!tempo) {
        return '';
    }
    const words = writeElement('words', tempo.text, ' font-weight="bold"');
    return writeDirection(words, 'above', 1, `<sound tempo="${tempo.bpm}"/>`);
}

function writeLeftBarline({ startsRepeat, endingNumber }: VoiceMeasure): string {
    const ending = endingNumber ? `<ending number="${endingNumber}" type="start"/>` : '';
    const content = startsRepeat ? `<bar-style>heavy-light</bar-style>${ending}<repeat direction="forward"/>` : ending;
    return content && `<barline location="left">${content}</barline>`;
}

function writeRightBarline({ barline, endingNumber }: VoiceMeasure, isLast: boolean): string {
    const endsRepeat = barline?.startsWith(':');
    const sectionStyle = barline === '||' ? 'light-light' : undefined;
    const content = [
        writeElement('bar-style', endsRepeat || isLast ? 'light-heavy' : sectionStyle),
        endingNumber
            ? `<ending number="${endingNumber}" type="${endsRepeat || isLast ? 'stop' : 'discontinue'}"/>`
            : '',
        endsRepeat ? '<repeat direction="backward"/>' : '',
    ].join('');
    return content && `<barline location="right">${content}</barline>`;
}

function writeVoices(score: ScoreSource, part: PartSource): VoiceMeasure[][] {
    const [beats, beatType] = parseTime(score);
    const measureDuration = (DIVISIONS_PER_WHOLE * beats) / beatType;
    let voiceNumber = 0;
    return part.staves.flatMap((staff, staffIndex) =>
        staff.voices.map((source, index) => {
            const verses = index === 0 ? (staff.lyrics ?? []) : [];
            voiceNumber++;
            return writeVoice(source, { voiceNumber, staffNumber: staffIndex + 1, verses, measureDuration });
        }),
    );
}

function writePart(score: ScoreSource, part: PartSource, partIndex: number): string {
    const [firstVoice, ...otherVoices] = writeVoices(score, part);
    const measures = firstVoice.map((measure, index) => {
        if (otherVoices.some((voice) => voice[index]?.duration !== measure.duration)) {
            throw new Error(`Voices differ in length: part=${part.name}, position=${index + 1}`);
        }
        const backup = `<backup><duration>${measure.duration}</duration></backup>`;
        const isPickup = score.hasPickup && index === 0;
        return [
            `<measure number="${score.hasPickup ? index : index + 1}"${isPickup ? ' implicit="yes"' : ''}>`,
            writeLeftBarline(measure),
            index === 0 ? writeAttributes(score, part) : '',
            index === 0 && partIndex === 0 ? writeTempo(score) : '',
            [measure, ...otherVoices.map((voice) => voice[index])].map(({ markup }) => markup).join(backup),
            writeRightBarline(measure, index === firstVoice.length - 1),
            '</measure>',
        ].join('');
    });
    return `<part id="P${partIndex + 1}">\n${measures.join('\n')}\n</part>`;
}

function writePartList({ parts, hasBracket }: ScoreSource): string {
    const scoreParts = parts
        .map((part, index) => {
            const names = writeElement('part-name', part.name) + writeElement('part-abbreviation', part.abbreviation);
            return `<score-part id="P${index + 1}">${names}</score-part>`;
        })
        .join('');
    const groupStart = '<part-group type="start"><group-symbol>bracket</group-symbol></part-group>';
    return `<part-list>${hasBracket ? `${groupStart}${scoreParts}<part-group type="stop"/>` : scoreParts}</part-list>`;
}

/** A partwise MusicXML file. Beams, stems and accidentals are left to the reader. */
export function buildMusicXml(score: ScoreSource): string {
    const creators =
        writeElement('creator', score.composer, ' type="composer"') +
        writeElement('creator', score.lyricist, ' type="lyricist"');
    return [
        '<?xml version="1.0" encoding="UTF-8"?>',
        '<score-partwise version="4.0">',
        `<work>${writeElement('work-title', score.title)}</work>`,
        `<identification>${creators}</identification>`,
        writePartList(score),
        ...score.parts.map((part, partIndex) => writePart(score, part, partIndex)),
        '</score-partwise>',
        '',
    ].join('\n');
}
