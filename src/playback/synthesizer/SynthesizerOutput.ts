import type { AudioGraph, AudioGraphGain } from '../../device/audio';
import type { Part } from '../../notation/model';
import { DEFAULT_VOLUME_PCT, getChannelVolume, listChannelIds, type ChannelVolumes } from './mixer';

const VOLUME_TIME_CONSTANT = 0.02;
const SOLO_GAIN = 1.3;
/** Independent staves add with the exponent 0.5 and unisons with 1. This one keeps an orchestral tutti from clipping. */
const STAFF_COUNT_EXPONENT = 0.7;

/** One gain node per mixer channel. */
export class SynthesizerOutput {
    private readonly channels = new Map<string, AudioGraphGain>();
    private readonly defaultGain: number;

    constructor(
        private readonly graph: AudioGraph,
        parts: readonly Part[],
    ) {
        const channelIds = listChannelIds(parts);
        this.defaultGain = SOLO_GAIN / channelIds.length ** STAFF_COUNT_EXPONENT;
        for (const channelId of channelIds) {
            const channel = graph.createGain();
            channel.gain.value = this.defaultGain;
            channel.connect(graph.destination);
            this.channels.set(channelId, channel);
        }
    }

    getChannel(channelId: string): AudioGraphGain {
        const channel = this.channels.get(channelId);
        if (!channel) {
            throw new Error(`get mixer channel channelId=${channelId}: not found`);
        }
        return channel;
    }

    /** `isSmoothed` avoids a click while notes sound. */
    setVolumes(volumes: ChannelVolumes, isSmoothed: boolean): void {
        this.channels.forEach(({ gain }, channelId) => {
            const value = (this.defaultGain * getChannelVolume(volumes, channelId)) / DEFAULT_VOLUME_PCT;
            if (isSmoothed) {
                gain.setTargetAtTime(value, this.graph.currentTime, VOLUME_TIME_CONSTANT);
            } else {
                gain.setValueAtTime(value, this.graph.currentTime);
            }
        });
    }

    close(): void {
        this.channels.forEach((channel) => channel.disconnect());
    }
}
