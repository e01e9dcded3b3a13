import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoreHeader } from '../../notation/model';
import { formatCount } from '../app/formatCount';
import { DrawingTile } from './DrawingTile';
import { ShapeLayer } from './ShapeLayer';
import type { MountedSystem, SystemOverlayRenderer } from './scoreViewTypes';
import { getTileCount, getTileHeight, listTiles, type TileRange } from './tiles';

interface SystemViewProps extends MountedSystem, TileRange {
    readonly header: ScoreHeader;
    readonly hiddenAnnotationIds?: ReadonlySet<string>;
    readonly renderUnderlay?: SystemOverlayRenderer;
    readonly renderOverlay?: SystemOverlayRenderer;
}

function describeSystem({ system, shapes }: MountedSystem, { measures }: ScoreHeader): string {
    const first = measures[system.firstMeasure - 1].label;
    const last = measures[system.lastMeasure - 1].label;
    const range = system.firstMeasure === system.lastMeasure ? `Measure ${first}` : `Measures ${first} to ${last}`;
    const markCount = new Set(shapes.map((shape) => shape.annotationId)).size;
    return markCount === 0 ? range : `${range}, ${formatCount(markCount, 'mark')}`;
}

/** Annotations lie beneath the notation, so that none of them can hide a note. */
export function SystemView(props: SystemViewProps): ReactElement {
    const { system, shapes, top, header, hiddenAnnotationIds, renderUnderlay, renderOverlay } = props;
    const drawnShapes = useMemo(
        () =>
            shapes.some((shape) => hiddenAnnotationIds?.has(shape.annotationId))
                ? shapes.filter((shape) => !hiddenAnnotationIds?.has(shape.annotationId))
                : shapes,
        [shapes, hiddenAnnotationIds],
    );
    const tileHeight = getTileHeight(system.heightPx);
    const lastTileIndex = getTileCount(system.heightPx) - 1;
    const tiles = listTiles(props);
    return (
        <View style={[styles.system, { top, width: system.widthPx, height: system.heightPx }]}>
            {renderUnderlay?.(system)}
            <View accessible role="img" aria-label={describeSystem(props, header)} style={styles.music}>
                {tiles.map((tile) => (
                    <ShapeLayer
                        key={tile}
                        shapes={drawnShapes}
                        system={system}
                        clipTopPx={tile > 0 ? tile * tileHeight : undefined}
                        clipBottomPx={tile < lastTileIndex ? (tile + 1) * tileHeight : undefined}
                    />
                ))}
                {tiles.map((tile) => (
                    <DrawingTile key={tile} drawing={system} tileIndex={tile} />
                ))}
            </View>
            {renderOverlay?.(system)}
        </View>
    );
}

const styles = StyleSheet.create({
    system: { position: 'absolute', left: 0, pointerEvents: 'box-none' },
    music: { position: 'absolute', inset: 0 },
});
