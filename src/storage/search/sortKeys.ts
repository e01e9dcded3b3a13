import { listTerms } from './searchText';

const NUMBER_WIDTH = 6;
const NAME_SUFFIXES = new Set(['i', 'ii', 'iii', 'jr', 'sr']);
/** Sorts after every letter. */
const UNKNOWN_COMPOSER_KEY = '\u{10FFFF}';

/** A key whose binary order ignores case, accents and punctuation, and puts "No. 2" before "No. 10". */
export function computeSortKey(text: string): string {
    return listTerms(text)
        .join(' ')
        .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Sorts by surname, whether `composer` reads "Franz Schubert (1797–1828)" or "Schubert, Franz". */
export function computeComposerSortKey(composer: string): string {
    const [leadingName] = composer.split(/[,(\d\n]/);
    const surname = listTerms(leadingName).findLast((term) => !NAME_SUFFIXES.has(term));
    return surname === undefined ? UNKNOWN_COMPOSER_KEY : `${surname} ${computeSortKey(composer)}`;
}
