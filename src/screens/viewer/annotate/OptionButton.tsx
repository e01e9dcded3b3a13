import type { ReactElement, ReactNode } from 'react';
import { Touchable } from '../../../components/ui';
import { createThemedStyles, radii, sizes } from '../../../theme';

interface OptionButtonProps {
    readonly label: string;
    readonly onPress: () => void;
    /** Makes the button a radio option. */
    readonly isSelected?: boolean;
    readonly children: ReactNode;
}

/** A square key for a symbol, a pen width or a finger. */
export function OptionButton({ label, onPress, isSelected, children }: OptionButtonProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onPress()}
            style={[styles.button, isSelected && styles.selected]}
        >
            {children}
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        borderWidth: 1.5,
        borderColor: colors.inputBackground,
        backgroundColor: colors.inputBackground,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
