import type { Part } from '../../notation/model';

export const DEFAULT_VOLUME_PCT = 100;
export const MAX_VOLUME_PCT = 150;

export type MixerPreset = 'everything' | 'myPartLouder' | 'withoutMyPart';

/** Volumes in percent by channel id. An absent channel has the default volume. */
export type ChannelVolumes = Readonly<Record<string, number>>;

const PRESET_VOLUMES: Readonly<Record<MixerPreset, { readonly ownPct: number; readonly otherPct: number }>> = {
    everything: { ownPct: DEFAULT_VOLUME_PCT, otherPct: DEFAULT_VOLUME_PCT },
    myPartLouder: { ownPct: 130, otherPct: 40 },
    withoutMyPart: { ownPct: 0, otherPct: DEFAULT_VOLUME_PCT },
};

const PRESETS = Object.keys(PRESET_VOLUMES) as MixerPreset[];

/** A channel is one staff of one part. */
export function getChannelId(partId: string, staffIndex: number): string {
    return `${partId}/${staffIndex}`;
}

export function listChannelIds(parts: readonly Part[]): string[] {
    return parts.flatMap((part) => Array.from({ length: part.staffCount }, (_, index) => getChannelId(part.id, index)));
}

export function getChannelVolume(volumes: ChannelVolumes, channelId: string): number {
    return volumes[channelId] ?? DEFAULT_VOLUME_PCT;
}

/** The first of the shown parts or, in a score of one part, its top staff. */
export function listDefaultOwnChannelIds(parts: readonly Part[], shownPartIds: readonly string[]): string[] {
    const channelIds = listChannelIds([parts.find((part) => shownPartIds.includes(part.id)) ?? parts[0]]);
    return parts.length === 1 ? channelIds.slice(0, 1) : channelIds;
}

export function computePresetVolumes(
    preset: MixerPreset,
    parts: readonly Part[],
    ownChannelIds: readonly string[],
): ChannelVolumes {
    const { ownPct, otherPct } = PRESET_VOLUMES[preset];
    return Object.fromEntries(listChannelIds(parts).map((id) => [id, ownChannelIds.includes(id) ? ownPct : otherPct]));
}

/** Null when the volumes were set by hand. */
export function findMatchingPreset(
    volumes: ChannelVolumes,
    parts: readonly Part[],
    ownChannelIds: readonly string[],
): MixerPreset | null {
    const isMatch = (preset: MixerPreset): boolean =>
        Object.entries(computePresetVolumes(preset, parts, ownChannelIds)).every(
            ([channelId, volumePct]) => getChannelVolume(volumes, channelId) === volumePct,
        );
    return PRESETS.find(isMatch) ?? null;
}
