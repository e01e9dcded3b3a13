import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { InputProps } from '../../device/DeviceServices';
import { createThemedStyles, radii, sizes, spacing, useFontScale } from '../../theme';
import { BaseTextInput } from './BaseTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MULTILINE_MIN_HEIGHT = 96;

export interface TextFieldProps extends Omit<InputProps, 'style' | 'secureTextEntry'> {
    readonly label: string;
    readonly error?: string;
    readonly hint?: string;
    /** Masks the text and adds a button that reveals it. */
    readonly isPassword?: boolean;
}

export function TextField({
    label,
    error,
    hint,
    isPassword = false,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactElement {
    const styles = useStyles();
    const multilineStyle = [styles.multiline, { minHeight: MULTILINE_MIN_HEIGHT * useFontScale() }];
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    return (
        <View style={styles.field}>
            <Text variant="label" color="textSecondary" aria-hidden>
                {label}
            </Text>
            <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
                <BaseTextInput
                    aria-label={label}
                    secureTextEntry={isPassword && !isRevealed}
                    {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
                    {...inputProps}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, inputProps.multiline && multilineStyle]}
                />
                {isPassword && (
                    <IconButton
                        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                        label={isRevealed ? 'Hide characters' : 'Show characters'}
                        color="textSecondary"
                        iconSize={20}
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                )}
            </View>
            {!error && hint !== undefined && <Text variant="caption">{hint}</Text>}
            <FieldError message={error} />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    field: { gap: 6 },
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.control,
        borderRadius: radii.control,
        borderWidth: sizes.border,
        borderColor: colors.border,
        backgroundColor: colors.inputBackground,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    input: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    multiline: { maxHeight: 200, textAlignVertical: 'top' },
}));
