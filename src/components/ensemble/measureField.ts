import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { findLabelPosition } from '../../services/setlists/measureLabels';

/** The printed number of each measure. Null while the score's file is not on the device. */
type MeasureLabels = readonly string[] | null;

interface MeasureFieldProps extends Pick<TextInputProps, 'readOnly' | 'inputMode' | 'autoCorrect' | 'autoCapitalize'> {
    readonly hint: string;
}

/** Parses a typed measure number into its position. An empty field gives null. */
export function createMeasureSchema(labels: MeasureLabels): z.ZodType<number | null, string> {
    return z
        .string()
        .trim()
        .transform((text, context) => {
            if (text === '' || labels === null) {
                return null;
            }
            const position = findLabelPosition(labels, text);
            if (position === null) {
                context.addIssue({ code: 'custom', message: `Enter a measure from ${labels[0]} to ${labels.at(-1)}.` });
            }
            return position;
        });
}

export function getMeasureFieldProps(labels: MeasureLabels): MeasureFieldProps {
    if (labels === null) {
        return { readOnly: true, hint: 'You can choose measures once the score is on this device.' };
    }
    const range = `This score has measures ${labels[0]} to ${labels.at(-1)}.`;
    const hasRepeatedNumbers = labels.some((label) => label.endsWith(')'));
    return {
        inputMode: labels.every((label) => /^\d+$/.test(label)) ? 'numeric' : 'text',
        autoCorrect: false,
        autoCapitalize: 'none',
        hint: hasRepeatedNumbers ? `${range} Where a number occurs twice, add (2) for the second.` : range,
    };
}
