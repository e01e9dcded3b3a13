import { useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MaxFontScaleContext, typography, useFontScale, useTheme, type ColorRole, type TextVariant } from '../../theme';

/** In points. Headings stop growing at this size, where a long word still fits a 320 pt window. */
const MAX_FONT_SIZE = 33;

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorRole>> = {
    secondary: 'textSecondary',
    caption: 'textSecondary',
    composer: 'primary',
};

interface TextProps extends NativeTextProps {
    readonly variant?: TextVariant;
    readonly color?: ColorRole;
    readonly align?: 'center' | 'right';
    /** The limit at the default text size. It grows with the text, so that about as many words stay visible. */
    readonly numberOfLines?: number;
}

export function Text({
    variant = 'body',
    color,
    align,
    numberOfLines,
    maxFontSizeMultiplier,
    style,
    ...textProps
}: TextProps): ReactElement {
    const { colors } = useTheme();
    const colorRole = color ?? DEFAULT_COLORS[variant] ?? 'text';
    const inheritedMaxScale = useContext(MaxFontScaleContext);
    const maxScale = maxFontSizeMultiplier ?? Math.min(inheritedMaxScale, MAX_FONT_SIZE / typography[variant].fontSize);
    const fontScale = Math.min(useFontScale(), maxScale);
    return (
        <NativeText
            numberOfLines={numberOfLines && Math.max(numberOfLines, Math.round(numberOfLines * fontScale))}
            maxFontSizeMultiplier={maxScale}
            style={[typography[variant], { color: colors[colorRole], textAlign: align }, style]}
            {...textProps}
        />
    );
}
