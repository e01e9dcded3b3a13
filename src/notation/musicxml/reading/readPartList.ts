import type { GroupSymbol, Part, PartGroup } from '../../model';
import { assertWithinLimit, MAX_PART_COUNT } from '../limits';
import type { UnparsedPart } from '../scoreDocument';
import { findChild, getChildText, isHidden, listChildren, normalizeLine, normalizeLines, parseKeyword } from '../xml';
import type { XmlElement } from '../xml';

export type PartIdentity = Pick<Part, 'id' | 'name' | 'abbreviation' | 'isNameHidden'>;

export interface ListedPart {
    readonly identity: PartIdentity;
    readonly source: UnparsedPart;
}

export interface PartList {
    /** In the order of `part-list`, followed by any parts that it omits. */
    readonly parts: readonly ListedPart[];
    readonly groups: readonly PartGroup[];
    /** The `part-name` of every listed part, which may be empty. */
    readonly declaredNames: readonly string[];
}

const GROUP_SYMBOLS = ['brace', 'bracket', 'line', 'square', 'none'] as const;
// Finale's name for a part that the user has not named.
const PLACEHOLDER_NAME = 'MusicXML Part';
const ACCIDENTAL_CHARACTERS = new Map([
    ['flat', '\u266d'],
    ['natural', '\u266e'],
    ['sharp', '\u266f'],
]);

export function parseGroupSymbol(text: string | undefined): GroupSymbol | undefined {
    return parseKeyword(text, GROUP_SYMBOLS);
}

/** The text of the child `name`, or of the `-display` child that overrides it. */
function readDisplayName(element: XmlElement | undefined, name: string): string {
    const displayText = findChild(element, `${name}-display`)
        ?.children.map((child) =>
            child.name === 'accidental-text' ? (ACCIDENTAL_CHARACTERS.get(child.text.trim()) ?? '') : child.text,
        )
        .join('');
    return normalizeLines(displayText ?? '') || normalizeLines(getChildText(element, name));
}

function createIdentity(element: XmlElement | undefined, id: string, parts: readonly ListedPart[]): PartIdentity {
    const partNumber = parts.length + 1;
    let uniqueId = id || `P${partNumber}`;
    while (parts.some((part) => part.identity.id === uniqueId)) {
        uniqueId += `-${partNumber}`;
    }
    const printedName = readDisplayName(element, 'part-name');
    const name = printedName === PLACEHOLDER_NAME ? '' : printedName;
    const nameElement = findChild(element, 'part-name-display') ?? findChild(element, 'part-name');
    const instrumentName = normalizeLine(getChildText(findChild(element, 'score-instrument'), 'instrument-name'));
    return {
        id: uniqueId,
        name: name || instrumentName || `Part ${partNumber}`,
        abbreviation: readDisplayName(element, 'part-abbreviation'),
        isNameHidden: name && nameElement ? isHidden(nameElement) : true,
    };
}

function createGroup(element: XmlElement, firstPartIndex: number, lastPartIndex: number): PartGroup {
    return {
        firstPartIndex,
        lastPartIndex,
        symbol: parseGroupSymbol(getChildText(element, 'group-symbol')) ?? 'none',
        hasJoinedBarlines: getChildText(element, 'group-barline') === 'yes',
        name: readDisplayName(element, 'group-name') || undefined,
        abbreviation: readDisplayName(element, 'group-abbreviation') || undefined,
    };
}

export function readPartList(root: XmlElement, sources: readonly UnparsedPart[]): PartList {
    const partListElement = findChild(root, 'part-list');
    const scoreParts = listChildren(partListElement, 'score-part');
    assertWithinLimit(scoreParts.length, MAX_PART_COUNT);
    const listedIds = new Set(scoreParts.map((element) => element.attributes.id));
    const unlistedSources = [...sources];
    const parts: ListedPart[] = [];
    const groups: PartGroup[] = [];
    const openGroups = new Map<string, { element: XmlElement; firstPartIndex: number }>();

    function closeGroup(number: string): void {
        const group = openGroups.get(number);
        openGroups.delete(number);
        if (group && group.firstPartIndex < parts.length) {
            groups.push(createGroup(group.element, group.firstPartIndex, parts.length - 1));
        }
    }

    function addListedPart(element: XmlElement): void {
        const { id } = element.attributes;
        const matchIndex = unlistedSources.findIndex((source) => source.id === id);
        const index = matchIndex >= 0 ? matchIndex : unlistedSources.findIndex((source) => !listedIds.has(source.id));
        if (index >= 0) {
            const [source] = unlistedSources.splice(index, 1);
            parts.push({ identity: createIdentity(element, id ?? '', parts), source });
        }
    }

    for (const element of partListElement?.children ?? []) {
        if (element.name === 'score-part') {
            addListedPart(element);
        } else if (element.name === 'part-group') {
            const { number = '1', type } = element.attributes;
            closeGroup(number);
            if (type === 'start') {
                openGroups.set(number, { element, firstPartIndex: parts.length });
            }
        }
    }
    [...openGroups.keys()].forEach(closeGroup);
    for (const source of unlistedSources) {
        parts.push({ identity: createIdentity(undefined, source.id ?? '', parts), source });
    }
    groups.sort(
        (first, second) => first.firstPartIndex - second.firstPartIndex || second.lastPartIndex - first.lastPartIndex,
    );
    return {
        parts,
        groups,
        declaredNames: scoreParts.map((element) => normalizeLine(getChildText(element, 'part-name'))),
    };
}
