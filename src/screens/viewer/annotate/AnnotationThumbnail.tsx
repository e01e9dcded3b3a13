import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import type { Annotation } from '../../../notation/anchors/annotation';
import { createThemedStyles, getHighlightOpacity, radii, resolveInkColor, sizes, useTheme } from '../../../theme';
import { SymbolGlyph } from './SymbolGlyph';

const THUMBNAIL_SIZE = 42;

export function AnnotationThumbnail({ annotation }: { readonly annotation: Annotation }): ReactElement {
    const styles = useStyles();
    const theme = useTheme();
    const color = resolveInkColor(annotation.color, theme);
    return (
        <View aria-hidden style={styles.thumbnail}>
            {annotation.type === 'symbol' && (
                <SymbolGlyph symbol={annotation.payload.symbol} color={color} maxHeight={22} />
            )}
            {annotation.type === 'ink' && <Ionicons name="pencil" size={20} color={color} />}
            {annotation.type === 'highlight' && (
                <View
                    style={[
                        styles.highlight,
                        { backgroundColor: annotation.color, opacity: 2 * getHighlightOpacity(theme) },
                    ]}
                />
            )}
            {(annotation.type === 'text' || annotation.type === 'fingering') && (
                <Text variant="section" maxFontSizeMultiplier={1} numberOfLines={1} style={{ color }}>
                    {annotation.type === 'text' ? 'Aa' : annotation.payload.text}
                </Text>
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    thumbnail: {
        width: THUMBNAIL_SIZE,
        height: THUMBNAIL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        borderWidth: sizes.border,
        borderColor: colors.border,
        backgroundColor: colors.scoreBackground,
    },
    highlight: { width: 24, height: 14, borderRadius: 4 },
}));
