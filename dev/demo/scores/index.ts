import { ABIDE_WITH_ME } from './abideWithMe';
import { AMAZING_GRACE } from './amazingGrace';
import { buildMusicXml } from './builder/buildMusicXml';
import type { ScoreSource } from './builder/scoreSource';
import { FUR_ELISE } from './furElise';
import { LONDONDERRY_AIR } from './londonderryAir';
import { MINUET_IN_G } from './minuetInG';
import { SHENANDOAH } from './shenandoah';

export interface DemoScore {
    readonly fileName: string;
    readonly source: ScoreSource;
    readonly bytes: Uint8Array;
}

function createDemoScore(baseName: string, source: ScoreSource): DemoScore {
    return { fileName: `${baseName}.musicxml`, source, bytes: new TextEncoder().encode(buildMusicXml(source)) };
}

/** Public-domain music. */
export const DEMO_SCORES = {
    shenandoah: createDemoScore('shenandoah', SHENANDOAH),
    abideWithMe: createDemoScore('abide-with-me', ABIDE_WITH_ME),
    furElise: createDemoScore('fur-elise', FUR_ELISE),
    minuetInG: createDemoScore('minuet-in-g', MINUET_IN_G),
    amazingGrace: createDemoScore('amazing-grace', AMAZING_GRACE),
    londonderryAir: createDemoScore('londonderry-air', LONDONDERRY_AIR),
} as const;
