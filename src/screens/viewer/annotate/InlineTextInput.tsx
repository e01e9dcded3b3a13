import { useEffect, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { MountedSystem, ScoreInsets, ScoreScroll } from '../../../components/score/scoreViewTypes';
import { MAX_TEXT_LENGTH } from '../../../notation/anchors/annotation';
import { clamp } from '../../../notation/anchors/geometry';
import { findAnchorX, TEXT_STYLE } from '../../../notation/anchors/labels';
import { findStaffBounds } from '../../../notation/anchors/measureBox';
import { measureText } from '../../../notation/fonts/textMetrics';
import { createThemedStyles, fontFamilies, resolveInkColor, shadows, sizes, spacing, useTheme } from '../../../theme';
import type { TextDraft } from './useTextTool';

const FONT_SIZE = 16;
const LINE_HEIGHT = 20;
const PADDING = 8;
const VERTICAL_PADDING = (sizes.touchTarget - LINE_HEIGHT) / 2;
const MIN_WIDTH = 150;
const MAX_WIDTH = 420;
const MAX_LINE_COUNT = 5;
// Words wrap before a line is full.
const LINE_FILL_RATIO = 0.85;
// Room to keep around the field, so that its staff stays in view above the keyboard.
const VISIBLE_MARGIN = 48;

interface InlineTextInputProps {
    readonly draft: TextDraft;
    readonly placedSystem: MountedSystem;
    readonly color: string;
    readonly scroll: ScoreScroll;
    readonly insets: ScoreInsets;
    readonly onChangeText: (text: string) => void;
    readonly onSubmit: () => void;
}

/** In staff spaces: the left end and the middle of the text's first line. */
function findTextOrigin(
    { content, annotationId }: TextDraft,
    { system, shapes }: MountedSystem,
): { x: number; y: number } {
    const box = shapes.find((shape) => shape.annotationId === annotationId)?.box;
    if (box) {
        return { x: box.x, y: box.y + box.height / 2 };
    }
    const staff = findStaffBounds(system, content.anchor) ?? system.bounds.staves[0];
    return { x: findAnchorX(system, content), y: staff.top + content.anchor.staffOffsetY };
}

/** A field on the score, where the text will be. */
export function InlineTextInput({
    draft,
    placedSystem,
    color,
    scroll,
    insets,
    onChangeText,
    onSubmit,
}: InlineTextInputProps): ReactElement {
    const styles = useStyles();
    const theme = useTheme();
    const { staffSpacePx, widthPx } = placedSystem.system;
    const { text } = draft.content.payload;
    const origin = findTextOrigin(draft, placedSystem);

    const textWidth = measureText(text, TEXT_STYLE.font, FONT_SIZE);
    const width = clamp(textWidth + 4 * PADDING, MIN_WIDTH, Math.min(MAX_WIDTH, widthPx - 2 * spacing.sm));
    const lineWidth = width - 2 * PADDING;
    const lineCount = textWidth < lineWidth - PADDING ? 1 : Math.ceil(textWidth / (lineWidth * LINE_FILL_RATIO));
    const height = Math.min(lineCount, MAX_LINE_COUNT) * LINE_HEIGHT + 2 * VERTICAL_PADDING;
    const left = clamp(origin.x * staffSpacePx - PADDING, spacing.sm, widthPx - spacing.sm - width);
    // The field is taller than the text, and grows away from the staff so that it covers no note.
    const originY = placedSystem.top + origin.y * staffSpacePx;
    const top = draft.content.anchor.staffOffsetY < 0 ? originY + PADDING - height : originY - PADDING;

    const { scrollRef, offset, viewportHeight } = scroll;
    useEffect(() => {
        // After a reflow, the score view restores its own position until the next frame.
        const frameId = requestAnimationFrame(() => {
            const lowestOffset = top + height + VISIBLE_MARGIN - (viewportHeight.get() - insets.bottom);
            const highestOffset = top - insets.top - spacing.sm;
            const y = Math.min(Math.max(offset.get(), lowestOffset), highestOffset);
            if (y !== offset.get()) {
                scrollRef.current?.scrollTo({ y, animated: true });
            }
        });
        return () => cancelAnimationFrame(frameId);
    }, [top, height, insets.top, insets.bottom, scrollRef, offset, viewportHeight]);

    return (
        <TextInput
            aria-label="Mark text"
            autoFocus
            multiline
            autoCapitalize="none"
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            allowFontScaling={false}
            maxLength={MAX_TEXT_LENGTH}
            placeholder="Write a mark"
            placeholderTextColor={theme.colors.textSecondary}
            keyboardAppearance={theme.isDark ? 'dark' : 'light'}
            value={text}
            onChangeText={onChangeText}
            onSubmitEditing={onSubmit}
            style={[styles.input, { left, top, width, height, color: resolveInkColor(color, theme) }]}
        />
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    input: {
        position: 'absolute',
        paddingHorizontal: PADDING,
        paddingVertical: VERTICAL_PADDING,
        borderRadius: PADDING,
        outlineStyle: 'solid',
        outlineWidth: 1.5,
        outlineColor: colors.primary,
        backgroundColor: colors.surface,
        boxShadow: shadows.raised,
        fontFamily: fontFamilies.medium,
        fontSize: FONT_SIZE,
        lineHeight: LINE_HEIGHT,
        textAlignVertical: 'top',
    },
}));
