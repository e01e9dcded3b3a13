import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, radii, sizes, type ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    readonly icon: IconName;
    readonly label: string;
    readonly onPress: () => void;
    readonly color?: ColorRole;
    readonly iconSize?: number;
    /** Makes the button a toggle, tinted while true. */
    readonly isSelected?: boolean;
    readonly isDisabled?: boolean;
    readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
    icon,
    label,
    onPress,
    color = 'text',
    iconSize = 24,
    isSelected,
    isDisabled,
    style,
}: IconButtonProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.button, isSelected && styles.selected, style]}
        >
            <Icon name={icon} size={iconSize} color={isSelected ? 'primary' : color} />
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
    },
    selected: { backgroundColor: colors.primaryContainer },
}));
