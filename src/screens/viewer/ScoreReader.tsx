import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { MeasureTint } from '../../components/score/MeasureTint';
import { PedalListener } from '../../components/score/PedalListener';
import { ScoreView } from '../../components/score/ScoreView';
import type { MountedSystem, ScoreViewHandle } from '../../components/score/scoreViewTypes';
import { useScoreScroll } from '../../components/score/useScoreScroll';
import { useHardwareBack } from '../../components/ui';
import { useDisplaySettings } from '../../hooks/viewer/useDisplaySettings';
import type { ReadyScore } from '../../hooks/viewer/useOpenScore';
import type { ViewerParams } from '../../navigation/routes';
import type { EngravedSystem } from '../../notation/engraving/engravedSystem';
import { createThemedStyles } from '../../theme';
import { ViewerBars } from './ViewerBars';
import { ViewerSheets, type ViewerSheetName } from './ViewerSheets';
import { EditorViews } from './annotate/EditorViews';
import { isDrawingTool } from './annotate/tools';
import { useAnnotationEditor } from './annotate/useAnnotationEditor';
import { useTapMenu } from './annotate/useTapMenu';
import { usePracticeSession } from './practice/usePracticeSession';
import { useBarInsets } from './useBarInsets';
import { useGoTo } from './useGoTo';
import { usePinchToResize } from './usePinchToResize';
import { useScoreInput } from './useScoreInput';
import { getPracticeMode, type ViewerMode } from './viewerMode';

interface ScoreReaderProps {
    readonly score: ReadyScore;
    readonly params: ViewerParams;
    readonly isTransposed: boolean;
    readonly onBack: () => void;
}

/** The open score with its bars. It owns the mode, and joins the annotation and practice tools to the score view. */
export function ScoreReader({ score, params, isTransposed, onBack }: ScoreReaderProps): ReactElement {
    const styles = useStyles();
    const isFocused = useIsFocused();
    const scoreViewRef = useRef<ScoreViewHandle>(null);
    const scroll = useScoreScroll();
    const [mode, setMode] = useState<ViewerMode>(params.loop ? 'loop' : 'read');
    const [openSheet, setOpenSheet] = useState<ViewerSheetName | null>(null);
    const [areBarsDismissed, setAreBarsDismissed] = useState(false);
    const [topMeasure, setTopMeasure] = useState(1);
    const { tintedMeasure, goToMeasure } = useGoTo(scoreViewRef);

    const isAnnotating = mode === 'annotate';
    const areBarsVisible = mode !== 'read' || !areBarsDismissed;
    const { insets, topPadding, onScreenLayout, onBottomBarLayout } = useBarInsets(areBarsVisible);

    const displaySettings = useDisplaySettings(score.record.id);
    const pinch = usePinchToResize(displaySettings.staffSizePercent, (staffSizePercent) =>
        displaySettings.updateSettings({ staffSizePercent }),
    );
    const editor = useAnnotationEditor({ score, scoreViewRef, scroll, onShareScore: () => setOpenSheet('share') });
    const tapMenu = useTapMenu(editor, score.source.header, scroll, () => setMode('annotate'));
    const practice = usePracticeSession({
        score,
        mode: getPracticeMode(mode),
        onModeChange: (newMode) => changeMode(newMode ?? 'read'),
        initialLoop: params.loop,
        scoreViewRef,
        scroll,
        topInset: insets.top,
        bottomInset: insets.bottom,
    });
    const input = useScoreInput({
        mode,
        editor,
        tapMenu,
        practice,
        scroll,
        scoreViewRef,
        areBarsDismissed,
        setAreBarsDismissed,
    });

    function changeMode(newMode: ViewerMode): void {
        if (editor.finishEditing()) {
            tapMenu.close();
            setAreBarsDismissed(false);
            setMode(newMode);
        }
    }
    useHardwareBack(() => changeMode('read'), mode !== 'read' && isFocused);

    function renderSystemUnderlay(system: EngravedSystem): ReactNode {
        return (
            <>
                {tintedMeasure !== null && <MeasureTint system={system} measure={tintedMeasure} />}
                {practice.renderSystemUnderlay?.(system)}
            </>
        );
    }

    function renderFloatingViews(systems: readonly MountedSystem[]): ReactNode {
        return (
            <>
                {isAnnotating && (
                    <EditorViews
                        editor={editor}
                        systems={systems}
                        staffSpacePx={score.staffSpacePx}
                        scroll={scroll}
                        insets={insets}
                    />
                )}
                {tapMenu.renderMenu(systems)}
            </>
        );
    }

    const isDrawing = isAnnotating && isDrawingTool(editor.settings.tool);
    const selectedId = editor.selection?.id;
    const { erasedIds } = editor.drawing;
    const hiddenAnnotationIds = useMemo(
        () => (selectedId ? new Set([selectedId]) : erasedIds),
        [selectedId, erasedIds],
    );

    return (
        <View style={styles.screen} onLayout={onScreenLayout}>
            <ViewerBars
                score={score}
                mode={mode}
                editor={editor}
                practicePanel={practice.panel}
                topMeasure={topMeasure}
                isTransposed={isTransposed}
                isVisible={areBarsVisible}
                onChangeMode={changeMode}
                onOpenSheet={setOpenSheet}
                onScrub={(measure) => scoreViewRef.current?.scrollToMeasure(measure)}
                onBottomBarLayout={onBottomBarLayout}
                onBack={onBack}
            >
                <Animated.View style={[styles.score, pinch.previewStyle]}>
                    <ScoreView
                        ref={scoreViewRef}
                        score={score}
                        annotations={editor.annotations}
                        scroll={scroll}
                        insets={insets}
                        topPadding={topPadding}
                        initialMeasure={params.startMeasure ?? params.loop?.startMeasure}
                        isAnnotating={isAnnotating}
                        isScrollEnabled={!isDrawing}
                        gesture={isDrawing ? editor.drawing.gesture : pinch.gesture}
                        hiddenAnnotationIds={hiddenAnnotationIds}
                        renderSystemUnderlay={renderSystemUnderlay}
                        renderSystemOverlay={practice.renderSystemOverlay}
                        renderFloatingViews={renderFloatingViews}
                        onTap={input.onTap}
                        onDragStart={input.onDragStart}
                        onDragEnd={input.onDragEnd}
                        onContentChange={practice.onContentChange}
                        onTopMeasureChange={(measure) => {
                            setTopMeasure(measure);
                            practice.onTopMeasureChange?.(measure);
                        }}
                    />
                </Animated.View>
            </ViewerBars>
            {tapMenu.symbolSheet}
            {openSheet && (
                <ViewerSheets
                    openSheet={openSheet}
                    onChangeSheet={setOpenSheet}
                    score={score}
                    displaySettings={displaySettings}
                    editor={editor}
                    topMeasure={topMeasure}
                    onGoTo={goToMeasure}
                    onAnnotate={() => changeMode('annotate')}
                />
            )}
            {!openSheet && !editor.text.draft && <PedalListener onTurn={input.onPedal} />}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.scoreBackground },
    score: { flex: 1, transformOrigin: 'top left' },
}));
