import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button, FormTextField, Sheet, Text } from '../../components/ui';
import type { ScoreHeader } from '../../notation/model';
import { spacing } from '../../theme';
import { findMeasureByName } from './findMeasure';

interface GoToSheetProps {
    readonly header: ScoreHeader;
    readonly currentMeasure: number;
    readonly onGoTo: (measure: number) => void;
    readonly onClose: () => void;
}

export function GoToSheet({ header, currentMeasure, onGoTo, onClose }: GoToSheetProps): ReactElement {
    const { measures, rehearsalMarks } = header;
    const labelRange = `${measures[0].label} to ${measures[measures.length - 1].label}`;
    const schema = z.object({
        measure: z
            .string()
            .trim()
            .min(1, 'Enter a measure number.')
            .transform((name) => findMeasureByName(header, name, currentMeasure))
            .pipe(z.number(`There’s no such measure. This score runs from ${labelRange}.`)),
    });
    const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { measure: '' } });
    const hasOnlyDigits = rehearsalMarks.length === 0 && measures.every(({ label }) => /^\d+$/.test(label));

    function goTo(measure: number): void {
        onClose();
        onGoTo(measure);
    }
    const submit = handleSubmit(({ measure }) => goTo(measure));

    return (
        <Sheet title="Go to" onClose={onClose}>
            <FormTextField
                control={control}
                name="measure"
                label={rehearsalMarks.length > 0 ? 'Measure or rehearsal mark' : 'Measure'}
                placeholder={labelRange}
                keyboardType={hasOnlyDigits ? 'number-pad' : 'numbers-and-punctuation'}
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <Button label="Go" onPress={submit} />
            <View style={styles.shortcuts}>
                <Button
                    label="Beginning"
                    icon="play-skip-back-outline"
                    variant="neutral"
                    isPill
                    onPress={() => goTo(1)}
                />
                <Button
                    label="End"
                    icon="play-skip-forward-outline"
                    variant="neutral"
                    isPill
                    onPress={() => goTo(measures.length)}
                />
            </View>
            {rehearsalMarks.length > 0 && (
                <View>
                    <Text variant="label" color="textSecondary" role="heading">
                        Rehearsal marks
                    </Text>
                    <View style={styles.shortcuts}>
                        {rehearsalMarks.map(({ text, position }, index) => (
                            <Button
                                key={index}
                                label={text}
                                accessibilityLabel={`Rehearsal mark ${text}, measure ${measures[position - 1].label}`}
                                variant="secondary"
                                isPill
                                onPress={() => goTo(position)}
                                style={styles.mark}
                            />
                        ))}
                    </View>
                </View>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    mark: { minWidth: 48, maxWidth: '100%' },
});
