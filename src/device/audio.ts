// The subset of the Web Audio API that react-native-audio-api, browsers and node-web-audio-api share.

interface AudioGraphParameter {
    value: number;
    setValueAtTime(value: number, startTime: number): unknown;
    cancelScheduledValues(cancelTime: number): unknown;
    setTargetAtTime(target: number, startTime: number, timeConstant: number): unknown;
}

export interface AudioGraphBuffer {
    readonly length: number;
    readonly sampleRate: number;
    readonly numberOfChannels: number;
    getChannelData(channel: number): Float32Array<ArrayBuffer>;
    copyToChannel(source: Float32Array<ArrayBuffer>, channel: number): void;
}

export interface AudioGraphNode {
    connect(destination: AudioGraphNode): unknown;
    disconnect(): void;
}

export interface AudioGraphGain extends AudioGraphNode {
    readonly gain: AudioGraphParameter;
}

export interface AudioGraphSource extends AudioGraphNode {
    buffer: AudioGraphBuffer | null;
    readonly playbackRate: AudioGraphParameter;
    start(when: number): void;
    stop(when: number): void;
}

export interface AudioGraph {
    /** The audio clock, in seconds. It advances only while the session is active. */
    readonly currentTime: number;
    readonly sampleRate: number;
    readonly destination: AudioGraphNode;
    createGain(): AudioGraphGain;
    createBufferSource(): AudioGraphSource;
    createBuffer(channelCount: number, frameCount: number, sampleRate: number): AudioGraphBuffer;
}

export interface PianoSample {
    readonly midiNoteNumber: number;
    decode(): Promise<AudioGraphBuffer>;
}

/** An open mp3 or m4a file. */
export interface AudioTrack {
    readonly durationMs: number;
    /** On Android this call waits for the main thread, so it must not be made on every frame. */
    getPositionMs(): number;
    play(): void;
    pause(): void;
    seek(positionMs: number): Promise<void>;
    /** Changes the speed and preserves the pitch. `rate` is from 0.4 to 2. */
    setRate(rate: number): void;
    close(): void;
}

export interface AudioServices {
    /** Returns the one graph of the app, created on first use. */
    getGraph(): AudioGraph;
    listPianoSamples(): PianoSample[];
    /** Rejects when the file at `uri` cannot be decoded. */
    openTrack(uri: string): Promise<AudioTrack>;
    /** Takes the audio output, also with the silent switch on, and starts the audio clock. Rejects during a call. */
    activateSession(): Promise<void>;
    /** Stops the audio clock and lets other apps resume their audio. */
    deactivateSession(): Promise<void>;
    /** Reports each event that must pause playback: a call, another app's audio, unplugged headphones, the background. */
    subscribeToInterruptions(listener: () => void): () => void;
}
