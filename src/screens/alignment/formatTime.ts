const MS_PER_MINUTE = 60_000;

/** `1:05`, or `1:05.25` with two fraction digits. */
export function formatTime(timeMs: number, fractionDigitCount = 0): string {
    const unitMs = 1000 / 10 ** fractionDigitCount;
    const wholeMs = Math.floor(Math.abs(timeMs) / unitMs) * unitMs;
    const seconds = (wholeMs % MS_PER_MINUTE) / 1000;
    const secondsText = `${seconds < 10 ? '0' : ''}${seconds.toFixed(fractionDigitCount)}`;
    return `${timeMs < 0 ? '−' : ''}${Math.floor(wholeMs / MS_PER_MINUTE)}:${secondsText}`;
}
