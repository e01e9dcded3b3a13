import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, type IconName } from '../../../components/ui';
import { useTheme, type ColorRole } from '../../../theme';
import { SymbolGlyph } from './SymbolGlyph';
import type { AnnotationTool } from './tools';

const ICON_NAMES = {
    text: 'text-outline',
    highlight: 'brush-outline',
    ink: 'pencil',
    erase: 'backspace-outline',
    select: 'move-outline',
} as const satisfies Partial<Record<AnnotationTool, IconName>>;

interface ToolIconProps {
    readonly tool: AnnotationTool;
    readonly color?: ColorRole;
}

export function ToolIcon({ tool, color = 'text' }: ToolIconProps): ReactElement {
    const { colors } = useTheme();
    if (tool === 'symbol') {
        return <SymbolGlyph symbol="dynamicMF" color={colors[color]} maxHeight={17} />;
    }
    if (tool === 'fingering') {
        return (
            <Text variant="section" color={color} allowFontScaling={false} aria-hidden style={styles.digit}>
                3
            </Text>
        );
    }
    return <Icon name={ICON_NAMES[tool]} color={color} />;
}

const styles = StyleSheet.create({
    digit: { fontSize: 18 },
});
