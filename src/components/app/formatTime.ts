import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

/** `1:05`, or `1:05.25` with two fraction digits. */
export function formatTime(timeMs: number, fractionDigitCount = 0): string {
    const unitMs = millisecondsInSecond / 10 ** fractionDigitCount;
    const wholeMs = Math.floor(Math.abs(timeMs) / unitMs) * unitMs;
    const seconds = (wholeMs % millisecondsInMinute) / millisecondsInSecond;
    const secondsText = `${seconds < 10 ? '0' : ''}${seconds.toFixed(fractionDigitCount)}`;
    return `${timeMs < 0 ? '−' : ''}${Math.floor(wholeMs / millisecondsInMinute)}:${secondsText}`;
}
