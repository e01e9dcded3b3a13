import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTwoColumnPanel } from '../../../components/practice/PanelSurface';
import { Button, ChoiceIndicator, playHaptic, SegmentedControl, Text, Touchable } from '../../../components/ui';
import { MAX_TEXT_LENGTH } from '../../../notation/anchors/annotation';
import { PRIVATE_AUDIENCE, type AnnotationAudience } from '../../../services/annotations/annotationEdits';
import {
    createThemedStyles,
    MaxFontScaleContext,
    maxFontScales,
    radii,
    shadows,
    sizes,
    spacing,
    useFontScale,
} from '../../../theme';
import { ToolbarButton } from '../ToolbarButton';
import { ColorSheet } from './ColorSheet';
import { ColorSwatches } from './ColorSwatches';
import { SelectionOptions } from './SelectionOptions';
import { SymbolSheet } from './SymbolSheet';
import { ToolIcon } from './ToolIcon';
import { ToolOptions } from './ToolOptions';
import { addRecentSymbol, getToolAnnotationType, TOOL_LABELS, type AnnotationTool } from './tools';
import type { AnnotationEditor } from './useAnnotationEditor';
import type { TextDraft } from './useTextTool';

const PANEL_TOOLS: readonly AnnotationTool[] = ['text', 'symbol', 'fingering', 'highlight', 'ink', 'erase'];
/** Below this window width the Private and Shared segments have no room for icons. */
const SEGMENT_ICON_MIN_WIDTH = 408;
const AUDIENCE_MIN_WIDTH = 120;
const MAX_PANEL_WIDTH = 860;

interface EditorProps {
    readonly editor: AnnotationEditor;
}

export function AnnotationPanel({ editor }: EditorProps): ReactElement {
    const styles = useStyles();
    const safeArea = useSafeAreaInsets();
    const isTwoColumn = useIsTwoColumnPanel();
    const padding = {
        paddingBottom: safeArea.bottom + spacing.sm,
        paddingLeft: safeArea.left + spacing.sm,
        paddingRight: safeArea.right + spacing.sm,
    };
    const { draft } = editor.text;
    return (
        <View style={[styles.panel, padding]}>
            <MaxFontScaleContext value={maxFontScales.panel}>
                {draft ? (
                    <TextOptions editor={editor} draft={draft} />
                ) : (
                    <View style={[styles.content, isTwoColumn && styles.columns]}>
                        <View style={[styles.rows, isTwoColumn && styles.fill]}>
                            <OptionsRow editor={editor} />
                            <ToolRow editor={editor} />
                        </View>
                        <StyleControls editor={editor} />
                    </View>
                )}
            </MaxFontScaleContext>
        </View>
    );
}

function ToolRow({ editor }: EditorProps): ReactElement {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label="Tool" style={styles.row}>
            {PANEL_TOOLS.map((tool) => {
                const isSelected = tool === editor.settings.tool;
                return (
                    <ToolbarButton
                        key={tool}
                        label={TOOL_LABELS[tool]}
                        icon={<ToolIcon tool={tool} color={isSelected ? 'primary' : 'text'} />}
                        isSelected={isSelected}
                        onPress={() => {
                            playHaptic('selection');
                            editor.selectTool(tool);
                        }}
                    />
                );
            })}
        </View>
    );
}

function OptionsRow({ editor }: EditorProps): ReactElement {
    const styles = useStyles();
    const [isSymbolSheetOpen, setIsSymbolSheetOpen] = useState(false);
    const { selection, settings } = editor;
    return (
        <View style={[styles.row, styles.options]}>
            {selection ? (
                <SelectionOptions
                    editor={editor}
                    annotation={selection}
                    onEdit={selection.type === 'text' ? () => editor.text.editText(selection) : undefined}
                    onDelete={() => editor.edits.remove([selection]) && editor.selectAnnotation(null)}
                />
            ) : (
                <ToolOptions editor={editor} onOpenSymbols={() => setIsSymbolSheetOpen(true)} />
            )}
            {isSymbolSheetOpen && (
                <SymbolSheet
                    recentSymbols={settings.recentSymbols}
                    onChoose={(symbol) =>
                        editor.updateSettings({
                            symbol,
                            recentSymbols: addRecentSymbol(settings.recentSymbols, symbol),
                        })
                    }
                    onClose={() => setIsSymbolSheetOpen(false)}
                />
            )}
        </View>
    );
}

/** Colour and audience belong to the selected annotation, or else to those that the tool makes. */
function StyleControls({ editor }: EditorProps): ReactElement {
    const styles = useStyles();
    const [isColorSheetOpen, setIsColorSheetOpen] = useState(false);
    const { selection, settings, edits } = editor;
    const type = selection?.type ?? getToolAnnotationType(settings.tool);
    const isReadOnly = selection !== null && !edits.isEditable(selection);
    const color = type && !isReadOnly ? (selection?.color ?? settings.colors[type]) : null;

    function changeColor(newColor: string): void {
        if (selection) {
            edits.update(selection, { color: newColor });
        } else if (type) {
            editor.updateSettings({ colors: { ...settings.colors, [type]: newColor } });
        }
    }

    return (
        <View style={styles.styleControls}>
            <View style={[styles.row, styles.wrapped]}>
                <ColorSwatches
                    isHighlight={type === 'highlight'}
                    color={color}
                    onChange={changeColor}
                    onOpenPicker={() => setIsColorSheetOpen(true)}
                />
                <AudienceControl editor={editor} />
            </View>
            <AudienceCaption editor={editor} />
            {isColorSheetOpen && color && (
                <ColorSheet initialColor={color} onChoose={changeColor} onClose={() => setIsColorSheetOpen(false)} />
            )}
        </View>
    );
}

function AudienceControl({ editor: { selection, sharing, edits } }: EditorProps): ReactElement {
    const styles = useStyles();
    const fontScale = useFontScale();
    const hasIcons = useWindowDimensions().width / fontScale >= SEGMENT_ICON_MIN_WIDTH;
    const isDisabled = selection !== null && !edits.isEditable(selection);

    function changeAudience(audience: AnnotationAudience): void {
        if (!selection) {
            sharing.setAudience(audience);
        } else if (selection.workspaceId !== audience.workspaceId) {
            edits.update(selection, { audience });
        }
    }

    return (
        <SegmentedControl
            label="Who sees it"
            value={(selection ?? sharing.audience).visibility}
            options={[
                { value: 'private', label: 'Private', icon: hasIcons ? 'lock-closed' : undefined, isDisabled },
                { value: 'shared', label: 'Shared', icon: hasIcons ? 'people' : undefined, isDisabled },
            ]}
            onChange={(visibility) =>
                visibility === 'shared' ? sharing.chooseWorkspace(changeAudience) : changeAudience(PRIVATE_AUDIENCE)
            }
            style={[styles.audience, { flexBasis: AUDIENCE_MIN_WIDTH * fontScale }]}
        />
    );
}

function AudienceCaption({ editor: { selection, sharing } }: EditorProps): ReactElement {
    const { visibility, workspaceId } = selection ?? sharing.audience;
    const workspaceName = sharing.workspaces.find(({ id }) => id === workspaceId)?.name ?? 'a workspace';
    const isShared = visibility === 'shared';
    return (
        <Text
            variant="captionStrong"
            color={isShared ? 'primary' : 'textSecondary'}
            align="center"
            numberOfLines={1}
            aria-live="polite"
        >
            {isShared ? `Shared with ${workspaceName}` : `Only you see ${selection ? 'this mark' : 'these marks'}`}
        </Text>
    );
}

/** Compact, because the keyboard is open beneath it. */
function TextOptions({ editor, draft }: EditorProps & { readonly draft: TextDraft }): ReactElement {
    const styles = useStyles();
    const { allParts = false, text } = draft.content.payload;
    return (
        <View style={[styles.content, styles.textOptions]}>
            <View style={[styles.row, styles.wrapped]}>
                <Touchable
                    role="checkbox"
                    aria-checked={allParts}
                    aria-label="Show on all parts"
                    onPress={() => editor.text.changeDraft({ allParts: !allParts })}
                    style={[styles.row, styles.checkbox]}
                >
                    <ChoiceIndicator kind="checkbox" isSelected={allParts} />
                    <Text variant="label">All parts</Text>
                </Touchable>
                <AudienceControl editor={editor} />
                <Button label="Save" isPill onPress={editor.finishEditing} />
            </View>
            {text.length >= MAX_TEXT_LENGTH ? (
                <Text variant="captionStrong" color="warning" align="center" role="alert">
                    A mark holds up to {MAX_TEXT_LENGTH} characters.
                </Text>
            ) : (
                <AudienceCaption editor={editor} />
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    panel: {
        paddingTop: spacing.md,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface,
        boxShadow: shadows.floating,
    },
    content: { width: '100%', maxWidth: MAX_PANEL_WIDTH, alignSelf: 'center', gap: spacing.xs },
    columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    fill: { flex: 1 },
    rows: { gap: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center' },
    wrapped: { flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
    options: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
    styleControls: { gap: spacing.xs, maxWidth: 420, width: '100%', flexShrink: 1, alignSelf: 'center' },
    audience: { flexGrow: 1 },
    textOptions: { maxWidth: 460 },
    checkbox: { gap: spacing.xs, minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
}));
