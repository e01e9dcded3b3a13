import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconButton, Text } from '../../../components/ui';
import { ANNOTATION_SYMBOL_NAMES, ANNOTATION_SYMBOLS } from '../../../notation/anchors/symbols';
import { DEFAULT_STAFF_SPACE_PX } from '../../../notation/layout/scoreLayout';
import { maxFontScales, resolveInkColor, spacing, useTheme } from '../../../theme';
import { OptionButton } from './OptionButton';
import { SymbolGlyph } from './SymbolGlyph';
import { PEN_WIDTHS, type AnnotationTool } from './tools';
import type { AnnotationEditor } from './useAnnotationEditor';

// Keyboard fingers, the open string, the cellist's thumb and the guitarist's right hand.
const FINGERING_KEYS = ['1', '2', '3', '4', '5', '0', 'T', 'p', 'i', 'm', 'a'];
/** A narrower window needs the room of the Previous button to show all five fingers. */
const PREVIOUS_BUTTON_MIN_WIDTH = 360;
const PEN_SAMPLE_PATH = 'M4 17C8 4 12 4 14 12S20 20 24 7';

const TOOL_HINTS: Readonly<Record<Exclude<AnnotationTool, 'symbol'>, string>> = {
    text: 'Tap a note or measure to write there.',
    fingering: 'Tap a note, then its finger.',
    highlight: 'Tap a note or measure, or drag over a passage.',
    ink: 'Two fingers scroll.',
    erase: 'Tap a mark or rub over it. Two fingers scroll.',
    select: 'Tap a mark to move, recolour or delete it.',
};

interface OptionsProps {
    readonly editor: AnnotationEditor;
}

interface ToolOptionsProps extends OptionsProps {
    readonly onOpenSymbols: () => void;
}

/** The contents of the row above the tools: the current tool's keys, or how to use it. */
export function ToolOptions({ editor, onOpenSymbols }: ToolOptionsProps): ReactElement {
    const { tool } = editor.settings;
    if (tool === 'symbol') {
        return <SymbolStrip editor={editor} onOpenSymbols={onOpenSymbols} />;
    }
    if (tool === 'fingering' && editor.fingering.cursor) {
        return <FingeringKeypad editor={editor} />;
    }
    return (
        <>
            {tool === 'ink' && <PenWidths editor={editor} />}
            <Text
                variant="secondary"
                align={tool === 'ink' ? 'right' : 'center'}
                maxFontSizeMultiplier={maxFontScales.bar}
                style={styles.hint}
            >
                {TOOL_HINTS[tool]}
            </Text>
        </>
    );
}

function PenWidths({ editor: { settings, updateSettings } }: OptionsProps): ReactElement {
    const color = resolveInkColor(settings.colors.ink, useTheme());
    return (
        <View role="radiogroup" aria-label="Pen width" style={styles.keys}>
            {PEN_WIDTHS.map(({ label, width }) => (
                <OptionButton
                    key={label}
                    label={label}
                    isSelected={width === settings.penWidth}
                    onPress={() => updateSettings({ penWidth: width })}
                >
                    <Svg width={28} height={24}>
                        <Path
                            d={PEN_SAMPLE_PATH}
                            fill="none"
                            stroke={color}
                            strokeWidth={width * DEFAULT_STAFF_SPACE_PX}
                            strokeLinecap="round"
                        />
                    </Svg>
                </OptionButton>
            ))}
        </View>
    );
}

function SymbolStrip({ editor: { settings, updateSettings }, onOpenSymbols }: ToolOptionsProps): ReactElement {
    const { colors } = useTheme();
    const symbols = [...new Set([...settings.recentSymbols, ...ANNOTATION_SYMBOL_NAMES])];
    return (
        <>
            {/* The key scrolls the strip back to its start when another symbol becomes the most recent. */}
            <ScrollView key={symbols[0]} horizontal showsHorizontalScrollIndicator={false}>
                <View role="radiogroup" aria-label="Symbol" style={styles.keys}>
                    {symbols.map((symbol) => (
                        <OptionButton
                            key={symbol}
                            label={ANNOTATION_SYMBOLS[symbol].label}
                            isSelected={symbol === settings.symbol}
                            onPress={() => updateSettings({ symbol })}
                        >
                            <SymbolGlyph symbol={symbol} color={colors.text} />
                        </OptionButton>
                    ))}
                </View>
            </ScrollView>
            <IconButton icon="apps-outline" label="All symbols" color="primary" onPress={onOpenSymbols} />
        </>
    );
}

function FingeringKeypad({ editor: { fingering } }: OptionsProps): ReactElement {
    const hasPreviousButton = useWindowDimensions().width >= PREVIOUS_BUTTON_MIN_WIDTH;
    return (
        <>
            {hasPreviousButton && (
                <IconButton
                    icon="chevron-back"
                    label="Previous note"
                    color="primary"
                    onPress={() => fingering.moveCursor(-1)}
                />
            )}
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.keys}>
                {FINGERING_KEYS.map((key) => (
                    <OptionButton key={key} label={`Finger ${key}`} onPress={() => fingering.enterFingering(key)}>
                        <Text variant="section">{key}</Text>
                    </OptionButton>
                ))}
            </ScrollView>
            <IconButton
                icon="chevron-forward"
                label="Next note"
                color="primary"
                onPress={() => fingering.moveCursor(1)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    hint: { flex: 1, paddingHorizontal: spacing.xs },
    keys: { flexDirection: 'row', gap: spacing.xs },
});
