import type { SpannerShape } from '../../model';
import { isHidden, parseKeyword, parseNumber } from '../xml';
import type { XmlElement } from '../xml';
import type { SpannerMark } from './drafts';
import { readLineStyle, readSpannerKey } from './values';

export type DirectionLocation = Pick<SpannerMark, 'onset' | 'staffIndex' | 'placement'>;

type ShapedMark = Pick<SpannerMark, 'type' | 'shape'>;

const HOOK_DIRECTIONS = ['up', 'down'] as const;
const OCTAVES_BY_SIZE = new Map([
    [15, 2],
    [22, 3],
]);

function readWedge({ attributes: { type } }: XmlElement): ShapedMark[] {
    if (type === 'crescendo' || type === 'diminuendo') {
        return [{ type: 'start', shape: { kind: 'hairpin', type } }];
    }
    return type === 'stop' ? [{ type, shape: { kind: 'hairpin', type: 'crescendo' } }] : [];
}

/** MusicXML names the direction in which the printed notes move: `down` is 8va. */
function readOctaveShift({ attributes: { type, size } }: XmlElement): ShapedMark[] {
    const octaves = OCTAVES_BY_SIZE.get(parseNumber(size) ?? 0) ?? 1;
    if (type === 'down' || type === 'up') {
        return [{ type: 'start', shape: { kind: 'octaveShift', octaves: type === 'down' ? octaves : -octaves } }];
    }
    return type === 'stop' ? [{ type, shape: { kind: 'octaveShift', octaves } }] : [];
}

function readPedal({ attributes: { type, line, sign } }: XmlElement): ShapedMark[] {
    const hasLine = line === 'yes' || (type === 'change' && line !== 'no');
    const shape = { kind: 'pedal', hasLine, hasSign: sign === 'yes' || !hasLine } as const;
    switch (type) {
        case 'start':
        case 'sostenuto':
        case 'resume':
            return [{ type: 'start', shape }];
        case 'stop':
        case 'discontinue':
            return [{ type: 'stop', shape }];
        case 'change':
            return [
                { type: 'stop', shape: { ...shape, endsWithChange: true } },
                { type: 'start', shape: { ...shape, hasSign: !hasLine, startsWithChange: true } },
            ];
        default:
            return [];
    }
}

function readLine(element: XmlElement): ShapedMark[] {
    const { type } = element.attributes;
    const hook = parseKeyword(element.attributes['line-end'], HOOK_DIRECTIONS);
    const lineStyle = readLineStyle(element) ?? (element.name === 'dashes' ? 'dashed' : 'solid');
    const shape: SpannerShape =
        type === 'start' ? { kind: 'line', lineStyle, startHook: hook } : { kind: 'line', lineStyle, endHook: hook };
    return type === 'start' || type === 'stop' ? [{ type, shape }] : [];
}

const SPANNER_READERS = new Map([
    ['wedge', readWedge],
    ['octave-shift', readOctaveShift],
    ['pedal', readPedal],
    ['dashes', readLine],
    ['bracket', readLine],
]);

/** The starts and stops in a child of `direction-type`; undefined when it is not a spanner. */
export function readDirectionSpanner(element: XmlElement, location: DirectionLocation): SpannerMark[] | undefined {
    return SPANNER_READERS.get(element.name)?.(element).map(({ type, shape }) => ({
        type,
        shape,
        onset: location.onset,
        staffIndex: location.staffIndex,
        placement: location.placement,
        key: readSpannerKey(element),
        isHidden: isHidden(element),
    }));
}
