import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ContentPoint, MountedSystem } from '../../../components/score/scoreViewTypes';
import { Text } from '../../../components/ui';
import type { AnnotationType } from '../../../notation/anchors/annotation';
import { clamp } from '../../../notation/anchors/geometry';
import { convertToScorePoint, type ScoreHit } from '../../../notation/anchors/hitTest';
import { findAnchorNote, findMeasureBounds, findStaffBounds } from '../../../notation/anchors/measureBox';
import type { NoteBounds } from '../../../notation/engraving/engravedSystem';
import { findTimeX } from '../../../notation/engraving/timeColumns';
import type { ScoreAnnotation } from '../../../services/annotations/annotationQueries';
import { createThemedStyles, MaxFontScaleContext, maxFontScales, radii, shadows, sizes, spacing } from '../../../theme';
import { ToolbarButton } from '../ToolbarButton';
import { NoteRing } from './NoteRing';
import { SelectionOptions } from './SelectionOptions';
import { ToolIcon } from './ToolIcon';
import { TOOL_LABELS } from './tools';
import type { AnnotationEditor } from './useAnnotationEditor';

const MENU_WIDTH = 264;
const DISTANCE_FROM_TAP = 24;

export interface TapTarget {
    readonly hit: ScoreHit;
    readonly point: ContentPoint;
    /** The annotation under the finger. */
    readonly annotation: ScoreAnnotation | null;
    /** True in the upper half of the screen. */
    readonly opensBelow: boolean;
}

interface TapMenuProps {
    readonly target: TapTarget;
    readonly systems: readonly MountedSystem[];
    readonly editor: AnnotationEditor;
    readonly measureLabel: string;
    readonly onAdd: (type: AnnotationType) => void;
    readonly onEdit: (annotation: ScoreAnnotation) => void;
    readonly onDelete: (annotation: ScoreAnnotation) => void;
}

/** Finds a hit again, since the score may have reflowed while the menu was open. */
function locateHit(hit: ScoreHit, placedSystem: MountedSystem): { point: ContentPoint; note?: NoteBounds } | null {
    const { system } = placedSystem;
    const measure = findMeasureBounds(system, hit.measure);
    const staff = findStaffBounds(system, hit.staff);
    if (!measure || !staff) {
        return null;
    }
    const point = { x: findTimeX(measure, hit.timeFraction), y: staff.top + hit.point.y - hit.staff.top };
    const note = hit.note ? findAnchorNote(system, hit.note) : undefined;
    return { point: convertToScorePoint(placedSystem, point), note };
}

/** The tools at a note or measure that was tapped while reading, and the annotation there, if any. */
export function TapMenu({
    target,
    systems,
    editor,
    measureLabel,
    onAdd,
    onEdit,
    onDelete,
}: TapMenuProps): ReactElement | null {
    const styles = useStyles();
    const [height, setHeight] = useState<number | null>(null);
    const { hit, annotation, opensBelow } = target;
    const placedSystem = systems.find(({ system }) => findMeasureBounds(system, hit.measure));
    const location = placedSystem && locateHit(hit, placedSystem);
    if (!location) {
        return null;
    }
    const { point, note } = location;
    const types: AnnotationType[] =
        hit.note?.kind === 'notehead' ? ['text', 'symbol', 'fingering', 'highlight'] : ['text', 'symbol', 'highlight'];
    const { audience, workspaces } = editor.sharing;
    const workspace = workspaces.find(({ id }) => id === audience.workspaceId);
    const position = {
        left: clamp(point.x - MENU_WIDTH / 2, spacing.sm, placedSystem.system.widthPx - spacing.sm - MENU_WIDTH),
        top: opensBelow ? point.y + DISTANCE_FROM_TAP : point.y - DISTANCE_FROM_TAP - (height ?? 0),
        opacity: height === null ? 0 : 1,
    };
    return (
        <>
            {note && <NoteRing placedSystem={placedSystem} note={note} />}
            <View
                role="menu"
                aria-label={`Measure ${measureLabel}`}
                onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
                style={[styles.menu, position]}
            >
                <MaxFontScaleContext value={maxFontScales.bar}>
                    {annotation && (
                        <View style={[styles.row, styles.annotation, hit.isOnStaff && styles.divided]}>
                            <SelectionOptions
                                editor={editor}
                                annotation={annotation}
                                onEdit={() => onEdit(annotation)}
                                onDelete={() => onDelete(annotation)}
                            />
                        </View>
                    )}
                    {hit.isOnStaff && (
                        <>
                            <Text variant="caption" align="center" numberOfLines={1} style={styles.caption}>
                                Measure {measureLabel} · {workspace ? `Shared with ${workspace.name}` : 'Private'}
                            </Text>
                            <View style={styles.row}>
                                {types.map((type) => (
                                    <ToolbarButton
                                        key={type}
                                        label={TOOL_LABELS[type]}
                                        icon={<ToolIcon tool={type} />}
                                        onPress={() => onAdd(type)}
                                    />
                                ))}
                            </View>
                        </>
                    )}
                </MaxFontScaleContext>
            </View>
        </>
    );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
    menu: {
        position: 'absolute',
        width: MENU_WIDTH,
        padding: spacing.xs,
        borderRadius: radii.group,
        borderWidth: sizes.border,
        // A shadow does not show on a dark score.
        borderColor: isDark ? colors.outline : colors.border,
        backgroundColor: colors.surface,
        boxShadow: shadows.floating,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    annotation: { minHeight: sizes.row },
    divided: { borderBottomWidth: sizes.border, borderBottomColor: colors.border },
    caption: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
}));
