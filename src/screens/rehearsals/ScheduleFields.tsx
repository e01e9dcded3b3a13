import { addWeeks } from 'date-fns/addWeeks';
import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/app/formatCount';
import { formatMinutes } from '../../components/ensemble/ensembleText';
import { FieldError, RowGroup, Stepper, SwitchRow, Text } from '../../components/ui';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { MAX_DURATION_MIN, type RehearsalValues } from '../../services/rehearsals/rehearsalSchema';
import { countWeeklyOccurrences } from '../../services/rehearsals/weeklyRepeat';
import { sizes, spacing } from '../../theme';

const DURATION_STEP_MIN = 15;
const DEFAULT_SERIES_WEEKS = 7;

interface ScheduleFieldsProps {
    readonly control: Control<RehearsalValues>;
    readonly canRepeat: boolean;
}

export function ScheduleFields({ control, canRepeat }: ScheduleFieldsProps): ReactElement {
    const { DateTimePicker } = useDeviceServices();
    const { field: start } = useController({ control, name: 'start' });
    const { field: duration, fieldState: durationState } = useController({ control, name: 'durationMin' });
    const { field: repeatUntil, fieldState: repeatState } = useController({ control, name: 'repeatUntil' });
    return (
        <>
            <RowGroup>
                <ControlRow label="Date">
                    <DateTimePicker
                        mode="date"
                        accessibilityLabel="Date"
                        value={start.value}
                        onChange={start.onChange}
                    />
                </ControlRow>
                <ControlRow label="Time">
                    <DateTimePicker
                        mode="time"
                        accessibilityLabel="Time"
                        value={start.value}
                        onChange={start.onChange}
                    />
                </ControlRow>
                <ControlRow label="Duration">
                    <View style={styles.stepper}>
                        <Stepper
                            label="duration"
                            value={duration.value}
                            min={DURATION_STEP_MIN}
                            max={MAX_DURATION_MIN}
                            step={DURATION_STEP_MIN}
                            formatValue={formatMinutes}
                            onChange={duration.onChange}
                        />
                    </View>
                </ControlRow>
                {canRepeat && (
                    <SwitchRow
                        title="Repeat weekly"
                        subtitle={
                            repeatUntil.value
                                ? formatCount(countWeeklyOccurrences(start.value, repeatUntil.value), 'rehearsal')
                                : undefined
                        }
                        value={repeatUntil.value !== null}
                        onValueChange={(isOn) =>
                            repeatUntil.onChange(isOn ? addWeeks(start.value, DEFAULT_SERIES_WEEKS) : null)
                        }
                    />
                )}
                {repeatUntil.value && (
                    <ControlRow label="Until">
                        <DateTimePicker
                            mode="date"
                            accessibilityLabel="Repeat until"
                            value={repeatUntil.value}
                            onChange={repeatUntil.onChange}
                        />
                    </ControlRow>
                )}
            </RowGroup>
            <FieldError message={(durationState.error ?? repeatState.error)?.message} />
        </>
    );
}

/** The control moves under its label when both do not fit on one line. */
function ControlRow({ label, children }: { readonly label: string; readonly children: ReactNode }): ReactElement {
    return (
        <View style={styles.row}>
            <Text aria-hidden>{label}</Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
        minHeight: sizes.row,
        paddingLeft: spacing.card,
        paddingRight: spacing.sm,
        paddingVertical: spacing.xs + 2,
    },
    stepper: { minWidth: 170 },
});
