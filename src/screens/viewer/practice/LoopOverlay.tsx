import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { computeBand, type Band } from '../../../components/practice/systemGeometry';
import { playHaptic } from '../../../components/ui';
import { clamp } from '../../../notation/anchors/geometry';
import type { EngravedSystem } from '../../../notation/engraving/engravedSystem';
import { getEdgeMeasure, moveLoopEdge, type Loop, type LoopEdge } from '../../../playback/loop';
import { createThemedStyles, sizes } from '../../../theme';
import { getMeasureLabel } from './labels';
import type { LoopEditor } from './useLoopEditor';
import type { Practice } from './usePractice';

const EDGES: readonly LoopEdge[] = ['start', 'end'];
const KNOB_SIZE = 14;
const LINE_WIDTH = 2;
/** Less than the scroll view's own threshold, so that the handle takes a vertical drag first. */
const MIN_DRAG_DISTANCE_PX = 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LoopRangeProps {
    readonly system: EngravedSystem;
    readonly loop: Loop;
}

/** The looped measures' background, for a system's underlay. */
export function LoopRange({ system, loop }: LoopRangeProps): ReactElement | null {
    const styles = useStyles();
    const band = computeBand(system, loop.startMeasure, loop.endMeasure);
    return band && <View style={[styles.range, band]} />;
}

interface EdgeGeometry {
    readonly band: Band;
    readonly x: number;
    /** The start's knob is above the staves and the end's below, so that they never overlap. */
    readonly knobY: number;
}

function findEdgeGeometry(system: EngravedSystem, loop: Loop, edge: LoopEdge): EdgeGeometry | null {
    const measure = getEdgeMeasure(loop, edge);
    const band = computeBand(system, measure, measure);
    return (
        band &&
        (edge === 'start'
            ? { band, x: band.left, knobY: band.top }
            : { band, x: band.left + band.width, knobY: band.top + band.height })
    );
}

interface LoopHandlesProps {
    readonly system: EngravedSystem;
    readonly practice: Practice;
    readonly editor: LoopEditor;
}

/**
 * For a system's overlay. A handle's picture follows the drag from system to system, while its touch target stays at
 * the saved loop until the finger lifts: unmounting the target would cancel the gesture.
 */
export function LoopHandles(props: LoopHandlesProps): ReactElement {
    const { system, practice, editor } = props;
    const { loop } = practice.settings;
    return (
        <>
            {EDGES.map((edge) => {
                const geometry = editor.shownLoop && findEdgeGeometry(system, editor.shownLoop, edge);
                return geometry && <HandlePicture key={edge} geometry={geometry} maxX={system.widthPx} />;
            })}
            {EDGES.map((edge) => {
                const geometry = loop && findEdgeGeometry(system, loop, edge);
                return geometry && <HandleTarget key={edge} {...props} loop={loop} edge={edge} geometry={geometry} />;
            })}
        </>
    );
}

function HandlePicture({ geometry, maxX }: { readonly geometry: EdgeGeometry; readonly maxX: number }): ReactElement {
    const styles = useStyles();
    const { band, x, knobY } = geometry;
    const knobLeft = Math.min(x - KNOB_SIZE / 2, maxX - KNOB_SIZE);
    return (
        <>
            <View style={[styles.line, { left: x - LINE_WIDTH / 2, top: band.top, height: band.height }]} />
            <View style={[styles.knob, { left: knobLeft, top: knobY - KNOB_SIZE / 2 }]} />
        </>
    );
}

interface HandleTargetProps extends LoopHandlesProps {
    readonly loop: Loop;
    readonly edge: LoopEdge;
    readonly geometry: EdgeGeometry;
}

function HandleTarget({ system, practice, editor, loop, edge, geometry }: HandleTargetProps): ReactElement {
    const styles = useStyles();
    const { dragEdge, finishDrag } = editor;
    const gesture = useMemo(
        () =>
            Gesture.Pan()
                .minDistance(MIN_DRAG_DISTANCE_PX)
                .runOnJS(true)
                .onStart(() => playHaptic('drag'))
                .onUpdate(({ absoluteX, absoluteY }) => dragEdge(edge, absoluteX, absoluteY))
                .onFinalize(finishDrag),
        [edge, dragEdge, finishDrag],
    );
    const measure = getEdgeMeasure(loop, edge);

    function stepEdge(delta: number): void {
        const newMeasure = clamp(measure + delta, 1, practice.header.measures.length);
        practice.updateSettings({ loop: moveLoopEdge(loop, edge, newMeasure) });
    }

    // Android delivers no touch to the part of a view that lies outside its parent.
    const position = {
        left: clamp(geometry.x - sizes.touchTarget / 2, 0, system.widthPx - sizes.touchTarget),
        top: clamp(geometry.knobY - sizes.touchTarget / 2, 0, system.heightPx - sizes.touchTarget),
    };
    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                collapsable={false}
                role="slider"
                aria-label={`Loop ${edge}`}
                aria-valuetext={`Measure ${getMeasureLabel(practice.header, measure)}`}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) => stepEdge(nativeEvent.actionName === 'increment' ? 1 : -1)}
                style={[styles.target, position]}
            />
        </GestureDetector>
    );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
    range: {
        position: 'absolute',
        backgroundColor: colors.primary,
        opacity: isDark ? 0.13 : 0.07,
        pointerEvents: 'none',
    },
    line: { position: 'absolute', width: LINE_WIDTH, backgroundColor: colors.primary, pointerEvents: 'none' },
    knob: {
        position: 'absolute',
        width: KNOB_SIZE,
        height: KNOB_SIZE,
        borderRadius: KNOB_SIZE / 2,
        backgroundColor: colors.primary,
        pointerEvents: 'none',
    },
    target: { position: 'absolute', width: sizes.touchTarget, height: sizes.touchTarget },
}));
