import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet, Text } from '../../../components/ui';
import {
    ANNOTATION_SYMBOL_NAMES,
    ANNOTATION_SYMBOLS,
    type AnnotationSymbol,
    type SymbolGroup,
} from '../../../notation/anchors/symbols';
import { spacing, useTheme } from '../../../theme';
import { OptionButton } from './OptionButton';
import { SymbolGlyph } from './SymbolGlyph';

const GROUP_TITLES: Readonly<Record<SymbolGroup, string>> = {
    dynamics: 'Dynamics and hairpins',
    articulations: 'Articulations and bowings',
    breaths: 'Breaths and pauses',
    accidentals: 'Accidentals',
    other: 'Ornaments, pedal and cues',
};

const GROUPS = Object.entries(GROUP_TITLES).map(([group, title]) => ({
    title,
    symbols: ANNOTATION_SYMBOL_NAMES.filter((symbol) => ANNOTATION_SYMBOLS[symbol].group === group),
}));

interface SymbolSheetProps {
    readonly recentSymbols: readonly AnnotationSymbol[];
    readonly onChoose: (symbol: AnnotationSymbol) => void;
    readonly onClose: () => void;
}

export function SymbolSheet({ recentSymbols, onChoose, onClose }: SymbolSheetProps): ReactElement {
    const { colors } = useTheme();
    return (
        <Sheet title="Symbols" onClose={onClose}>
            {[{ title: 'Recent', symbols: recentSymbols }, ...GROUPS].map(({ title, symbols }) => (
                <View key={title} role="group" aria-label={title} style={styles.group}>
                    <Text variant="label" color="textSecondary" role="heading">
                        {title}
                    </Text>
                    <View style={styles.grid}>
                        {symbols.map((symbol) => (
                            <OptionButton
                                key={symbol}
                                label={ANNOTATION_SYMBOLS[symbol].label}
                                onPress={() => {
                                    onClose();
                                    onChoose(symbol);
                                }}
                            >
                                <SymbolGlyph symbol={symbol} color={colors.text} />
                            </OptionButton>
                        ))}
                    </View>
                </View>
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
