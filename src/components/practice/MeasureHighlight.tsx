import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Cursor } from '../../hooks/practice/useCursor';
import { findMeasureBounds } from '../../notation/anchors/measureBox';
import type { EngravedSystem, MeasureBounds } from '../../notation/engraving/engravedSystem';
import { createThemedStyles } from '../../theme';
import { computeBand, type Band } from './systemGeometry';

const PLAYHEAD_WIDTH = 2;

interface MeasureHighlightProps {
    readonly system: EngravedSystem;
    readonly cursor: Cursor;
    readonly hasPlayhead: boolean;
}

/** The current measure's background, for a system's underlay. */
export function MeasureHighlight({ system, cursor, hasPlayhead }: MeasureHighlightProps): ReactElement | null {
    const styles = useStyles();
    const bounds = useStore(cursor.store, ({ measure }) =>
        measure >= system.firstMeasure && measure <= system.lastMeasure
            ? findMeasureBounds(system, measure)
            : undefined,
    );
    const band = bounds && computeBand(system, bounds.firstMeasure, bounds.lastMeasure);
    if (!bounds || !band) {
        return null;
    }
    return (
        <>
            <View testID={`measure-highlight-${bounds.firstMeasure}`} style={[styles.highlight, band]} />
            {hasPlayhead && <Playhead bounds={bounds} band={band} scale={system.staffSpacePx} cursor={cursor} />}
        </>
    );
}

interface PlayheadProps {
    readonly bounds: MeasureBounds;
    readonly band: Band;
    /** Pixels per staff space. */
    readonly scale: number;
    readonly cursor: Cursor;
}

function Playhead({ bounds, band, scale, cursor: { playhead } }: PlayheadProps): ReactElement {
    const styles = useStyles();
    const { positions, xs } = useMemo(() => {
        const { firstMeasure, lastMeasure, left, right } = bounds;
        const isMultiMeasureRest = lastMeasure > firstMeasure;
        const columns = isMultiMeasureRest ? [{ timeFraction: 0, x: left }] : bounds.columns;
        return {
            positions: [...columns.map(({ timeFraction }) => firstMeasure + timeFraction), lastMeasure + 1],
            xs: [...columns.map(({ x }) => x), right].map((x) => x * scale - PLAYHEAD_WIDTH / 2),
        };
    }, [bounds, scale]);
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: interpolate(playhead.get(), positions, xs, 'clamp') }],
    }));
    return <Animated.View style={[styles.playhead, { top: band.top, height: band.height }, animatedStyle]} />;
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
    highlight: {
        position: 'absolute',
        borderRadius: 3,
        backgroundColor: colors.primary,
        opacity: isDark ? 0.22 : 0.12,
        pointerEvents: 'none',
    },
    playhead: {
        position: 'absolute',
        left: 0,
        width: PLAYHEAD_WIDTH,
        backgroundColor: colors.playbackHighlight,
        opacity: 0.55,
        pointerEvents: 'none',
    },
}));
