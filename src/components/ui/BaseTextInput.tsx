import { createContext, useContext, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { InputProps } from '../../device/DeviceServices';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { createThemedStyles, maxFontScales, typography, useTheme } from '../../theme';

export const IsInsideSheetContext = createContext(false);

function SheetTextInput(props: InputProps): ReactElement {
    const { SheetInput } = useDeviceServices();
    return <SheetInput {...props} />;
}

/** A themed, borderless input. Inside a sheet it uses the input that makes the sheet rise with the keyboard. */
export function BaseTextInput({ style, ...inputProps }: InputProps): ReactElement {
    const styles = useStyles();
    const { colors, isDark } = useTheme();
    const Input = useContext(IsInsideSheetContext) ? SheetTextInput : TextInput;
    return (
        <Input
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={maxFontScales.content}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            style={[styles.input, style]}
            {...inputProps}
        />
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
        color: colors.text,
        // The surrounding field draws the focus indicator.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
}));
