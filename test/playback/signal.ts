/** The amplitude of one frequency in `frames`, by a Hann-windowed Fourier sum. */
export function measureAmplitude(frames: Float32Array, sampleRate: number, frequencyHz: number) {
    const { length } = frames;
    const { cos, sin, PI } = Math;
    const step = (2 * PI * frequencyHz) / sampleRate;
    let real = 0;
    let imaginary = 0;
    for (let index = 0; index < length; index++) {
        const value = frames[index] * (1 - cos((2 * PI * index) / length));
        real += value * cos(step * index);
        imaginary += value * sin(step * index);
    }
    return (2 * Math.hypot(real, imaginary)) / length;
}

export function convertMidiToHz(midiNoteNumber: number) {
    return 440 * 2 ** ((midiNoteNumber - 69) / 12);
}

/** The lowest key from C3 to C7 whose frequency is strong in `frames`, which is the fundamental of a piano note. */
export function detectMidiNote(frames: Float32Array, sampleRate: number) {
    const candidates = Array.from({ length: 49 }, (_, index) => 48 + index);
    const amplitudes = candidates.map((note) => measureAmplitude(frames, sampleRate, convertMidiToHz(note)));
    const threshold = Math.max(...amplitudes) * 0.3;
    return candidates.find(
        (_, index) => amplitudes[index] >= threshold && !(amplitudes[index + 1] > amplitudes[index]),
    );
}

/** In seconds: each time that the signal rises above `threshold` after at least 30 ms below it. */
export function detectOnsets(frames: Float32Array, sampleRate: number, threshold = 0.006) {
    const { abs } = Math;
    const onsets: number[] = [];
    let lastLoudIndex = -Infinity;
    for (let index = 0; index < frames.length; index++) {
        if (abs(frames[index]) >= threshold) {
            if (index - lastLoudIndex > 0.03 * sampleRate) {
                onsets.push(index / sampleRate);
            }
            lastLoudIndex = index;
        }
    }
    return onsets;
}
