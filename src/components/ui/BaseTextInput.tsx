import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, typography, useTheme } from '../../theme';

export const IsInsideSheetContext = createContext(false);

export interface BaseTextInputProps extends TextInputProps {
    readonly ref?: Ref<TextInput>;
}

// The library types its ref as gesture-handler's wrapper, but it forwards the native TextInput.
const SheetTextInput = BottomSheetTextInput as ComponentType<BaseTextInputProps>;

/** A themed, borderless input. Inside a sheet it uses the input that makes the sheet rise with the keyboard. */
export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps): ReactElement {
    const styles = useStyles();
    const { colors, isDark } = useTheme();
    const Input = useContext(IsInsideSheetContext) ? SheetTextInput : TextInput;
    return (
        <Input
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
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
