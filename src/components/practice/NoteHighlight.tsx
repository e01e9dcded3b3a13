import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Cursor } from '../../hooks/practice/useCursor';
import type { EngravedSystem, LyricBounds, NoteBounds } from '../../notation/engraving/engravedSystem';
import { LYRIC_FONT_SIZE, TEXT_ASCENT, TEXT_DESCENT, TEXT_FONT_FAMILIES } from '../../notation/fonts/textMetrics';
import type { Score } from '../../notation/model';
import { listSoundingChords, listSungSyllables } from '../../playback/soundingNotes';
import { useTheme } from '../../theme';

// In staff spaces.
const HALO_DIAMETER = 2.3;
const SYLLABLE_PADDING = 0.25;
const SYLLABLE_RADIUS = 0.5;

interface HighlightProps {
    readonly system: EngravedSystem;
    readonly cursor: Cursor;
    /** The score that `system` was engraved from. */
    readonly score: Score;
}

interface SoundingPoint {
    readonly measure: number;
    readonly pass: number;
    readonly onset: number;
}

/** Null while the sound is in another system. */
function useSoundingPoint(system: EngravedSystem, cursor: Cursor): SoundingPoint | null {
    return useStore(
        cursor.store,
        useShallow(({ measure, pass, onset }) =>
            onset !== null && measure >= system.firstMeasure && measure <= system.lastMeasure
                ? { measure, pass, onset }
                : null,
        ),
    );
}

function listSoundingNotes(system: EngravedSystem, score: Score, { measure, onset }: SoundingPoint): NoteBounds[] {
    const measureNotes = system.bounds.notes.filter((note) => note.measure === measure);
    return score.header.parts.flatMap((part, partIndex) => {
        const partNotes = measureNotes.filter((note) => note.part === part.id);
        const chords = partNotes.length > 0 ? listSoundingChords(score.getPartMeasure(partIndex, measure), onset) : [];
        const noteIndices = new Set(chords.flatMap((chord) => chord.notes.map((note) => note.noteIndex)));
        return partNotes.filter((note) => noteIndices.has(note.noteIndex));
    });
}

function listSungLyrics(system: EngravedSystem, score: Score, { measure, pass, onset }: SoundingPoint): LyricBounds[] {
    const measureLyrics = system.bounds.lyrics.filter((lyric) => lyric.measure === measure);
    return score.header.parts.flatMap((part, partIndex) => {
        const partLyrics = measureLyrics.filter((lyric) => lyric.part === part.id);
        const syllables =
            partLyrics.length > 0 ? listSungSyllables(part, score.getPartMeasure(partIndex, measure), onset, pass) : [];
        return partLyrics.filter((lyric) =>
            syllables.some(
                ({ noteIndices, verseIndex }) => lyric.verse === verseIndex && noteIndices.includes(lyric.noteIndex),
            ),
        );
    });
}

/** A halo behind each sounding note, for a system's underlay. It suits any notehead, and never hides one. */
export function NoteHighlight({ system, cursor, score }: HighlightProps): ReactElement | null {
    const { colors } = useTheme();
    const point = useSoundingPoint(system, cursor);
    const scale = system.staffSpacePx;
    const size = HALO_DIAMETER * scale;
    const haloStyle = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.playbackHighlight };
    return (
        point && (
            <>
                {listSoundingNotes(system, score, point).map(({ x, y, width, height }, index) => {
                    const position = {
                        left: (x + width / 2) * scale - size / 2,
                        top: (y + height / 2) * scale - size / 2,
                    };
                    return <View key={index} style={[styles.halo, haloStyle, position]} />;
                })}
            </>
        )
    );
}

/** The sung syllable on the verse of the current pass, for a system's overlay. */
export function SyllableHighlight({ system, cursor, score }: HighlightProps): ReactElement | null {
    const point = useSoundingPoint(system, cursor);
    return (
        point && (
            <>
                {listSungLyrics(system, score, point).map((lyric, index) => (
                    <Syllable key={index} lyric={lyric} scale={system.staffSpacePx} />
                ))}
            </>
        )
    );
}

function Syllable({ lyric, scale }: { readonly lyric: LyricBounds; readonly scale: number }): ReactElement {
    const { colors } = useTheme();
    const fontSize = LYRIC_FONT_SIZE * scale;
    const padding = SYLLABLE_PADDING * scale;
    const width = lyric.width * scale + 2 * padding;
    const height = (TEXT_ASCENT + TEXT_DESCENT) * fontSize + padding;
    const baseline = TEXT_ASCENT * fontSize + padding / 2;
    const position = { left: lyric.x * scale - padding, top: lyric.baseline * scale - baseline };
    return (
        <View testID="sung-syllable" aria-hidden style={[styles.syllable, position]}>
            <Svg width={width} height={height}>
                <Rect width={width} height={height} rx={SYLLABLE_RADIUS * scale} fill={colors.playbackHighlight} />
                <SvgText
                    x={padding}
                    y={baseline}
                    fontFamily={TEXT_FONT_FAMILIES.serif}
                    fontSize={fontSize}
                    fill={colors.scoreBackground}
                >
                    {lyric.text}
                </SvgText>
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    halo: { position: 'absolute', opacity: 0.3, pointerEvents: 'none' },
    syllable: { position: 'absolute', pointerEvents: 'none' },
});
