import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/device/DeviceServices';
import { fontFamilies, radii, sizes, spacing, useTheme } from '../../src/theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
    mode,
    value,
    minimumDate,
    accessibilityLabel,
    onChange,
}: DateTimePickerProps): ReactElement {
    const { colors, isDark } = useTheme();

    // As on a phone, picking a date keeps the time, and picking a time keeps the date.
    function handleChange(text: string): void {
        const fields = {
            date: format(value, INPUT_FORMATS.date),
            time: format(value, INPUT_FORMATS.time),
            [mode]: text,
        };
        const date = parse(`${fields.date} ${fields.time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value);
        if (isValid(date)) {
            onChange(date);
        }
    }

    return (
        <input
            type={mode}
            aria-label={accessibilityLabel}
            value={format(value, INPUT_FORMATS[mode])}
            min={minimumDate && format(minimumDate, INPUT_FORMATS[mode])}
            onChange={(event) => handleChange(event.target.value)}
            style={{
                height: sizes.touchTarget,
                padding: `0 ${spacing.md}px`,
                border: 0,
                borderRadius: radii.control,
                background: colors.inputBackground,
                color: colors.text,
                colorScheme: isDark ? 'dark' : 'light',
                font: `16px ${fontFamilies.regular}`,
            }}
        />
    );
}
