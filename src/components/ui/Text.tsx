import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorRole, type TextVariant } from '../../theme';

const MAX_FONT_SCALE = 2;

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorRole>> = {
    secondary: 'textSecondary',
    caption: 'textSecondary',
    composer: 'primary',
};

interface TextProps extends NativeTextProps {
    readonly variant?: TextVariant;
    readonly color?: ColorRole;
    readonly align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...textProps }: TextProps): ReactElement {
    const { colors } = useTheme();
    const colorRole = color ?? DEFAULT_COLORS[variant] ?? 'text';
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[typography[variant], { color: colors[colorRole], textAlign: align }, style]}
            {...textProps}
        />
    );
}
