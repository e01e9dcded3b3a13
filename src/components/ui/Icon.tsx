import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { useTheme, type ColorRole } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
    readonly name: IconName;
    readonly size?: number;
    readonly color?: ColorRole;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
    const { colors } = useTheme();
    return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
