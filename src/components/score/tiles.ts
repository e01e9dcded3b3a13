import { clamp } from '../../notation/anchors/geometry';

// Android draws each <Svg> into one bitmap of its full size, so a tall system is cut into tiles.
const MAX_TILE_HEIGHT_PX = 720;

export interface TileRange {
    readonly firstTile: number;
    readonly lastTile: number;
}

export function getTileCount(heightPx: number): number {
    return Math.max(1, Math.ceil(heightPx / MAX_TILE_HEIGHT_PX));
}

export function getTileHeight(heightPx: number): number {
    return Math.ceil(heightPx / getTileCount(heightPx));
}

/** The tiles of a drawing that lie between `topPx` and `bottomPx`, both measured from the drawing's top. */
export function findTileRange(heightPx: number, topPx: number, bottomPx: number): TileRange {
    const findTile = (y: number): number =>
        clamp(Math.floor(y / getTileHeight(heightPx)), 0, getTileCount(heightPx) - 1);
    return { firstTile: findTile(topPx), lastTile: findTile(bottomPx) };
}

export function listTiles({ firstTile, lastTile }: TileRange): number[] {
    return Array.from({ length: lastTile - firstTile + 1 }, (_, index) => firstTile + index);
}
