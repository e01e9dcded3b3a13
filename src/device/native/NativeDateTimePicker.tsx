import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { createThemedStyles, maxFontScales, opacities, radii, sizes, spacing, typography, useTheme } from '../../theme';
import type { DateTimePickerProps } from '../DeviceServices';

const DATE_FORMAT = 'EEE d MMM yyyy';

function IosDateTimePicker({ onChange, ...pickerProps }: DateTimePickerProps): ReactElement {
    const { colors, isDark } = useTheme();
    return (
        <DateTimePicker
            {...pickerProps}
            display="compact"
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => onChange(date)}
        />
    );
}

// Android's pickers are dialogs, so the inline control is our own.
function AndroidDateTimePicker({
    mode,
    value,
    minimumDate,
    accessibilityLabel,
    onChange,
}: DateTimePickerProps): ReactElement {
    const styles = useStyles();
    // The dialog reads this setting itself. Hermes's Intl follows only the locale.
    const [{ uses24hourClock }] = useCalendars();
    const timeFormat = uses24hourClock ? 'HH:mm' : 'h:mm a';
    const formattedValue = format(value, mode === 'time' ? timeFormat : DATE_FORMAT);
    return (
        <Pressable
            role="button"
            aria-label={`${accessibilityLabel}, ${formattedValue}`}
            onPress={() =>
                DateTimePickerAndroid.open({
                    mode,
                    value,
                    minimumDate,
                    onValueChange: (_event, date) => onChange(date),
                })
            }
            style={({ pressed }) => [styles.control, pressed && styles.pressed]}
        >
            <Text maxFontSizeMultiplier={maxFontScales.content} style={styles.value}>
                {formattedValue}
            </Text>
        </Pressable>
    );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const useStyles = createThemedStyles(({ colors }) => ({
    control: {
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        borderRadius: radii.control,
        backgroundColor: colors.inputBackground,
    },
    pressed: { opacity: opacities.pressed },
    value: { ...typography.body, color: colors.text },
}));
