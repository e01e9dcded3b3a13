import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReadyScore } from '../../hooks/viewer/useOpenScore';
import { createThemedStyles } from '../../theme';
import { ReadingBar } from './ReadingBar';
import { Scrubber } from './Scrubber';
import { SlidingBar } from './SlidingBar';
import { Toolbar } from './Toolbar';
import type { ViewerSheetName } from './ViewerSheets';
import { AnnotationBar } from './annotate/AnnotationBar';
import { AnnotationPanel } from './annotate/AnnotationPanel';
import type { AnnotationEditor } from './annotate/useAnnotationEditor';
import { getPracticeMode, type ViewerMode } from './viewerMode';

interface ViewerBarsProps {
    readonly score: ReadyScore;
    readonly mode: ViewerMode;
    readonly editor: AnnotationEditor;
    readonly practicePanel: ReactNode;
    readonly topMeasure: number;
    readonly isTransposed: boolean;
    readonly isVisible: boolean;
    readonly onChangeMode: (mode: ViewerMode) => void;
    readonly onOpenSheet: (sheet: ViewerSheetName) => void;
    readonly onScrub: (measure: number) => void;
    readonly onBottomBarLayout: (event: LayoutChangeEvent) => void;
    readonly onBack: () => void;
    readonly children: ReactNode;
}

/** The current mode's top and bottom bar, drawn over `children`, which a screen reader meets between them. */
export function ViewerBars(props: ViewerBarsProps): ReactElement {
    const { score, mode, editor, isVisible, onChangeMode, onOpenSheet } = props;
    const styles = useStyles();
    const safeArea = useSafeAreaInsets();
    return (
        <>
            <View style={styles.top}>
                <SlidingBar edge="top" isVisible={isVisible}>
                    {mode === 'annotate' ? (
                        <AnnotationBar
                            editor={editor}
                            onOpenLayers={() => editor.finishEditing() && onOpenSheet('layers')}
                            onDone={() => onChangeMode('read')}
                        />
                    ) : (
                        <ReadingBar
                            score={score}
                            onBack={props.onBack}
                            onOpenParts={() => onOpenSheet('parts')}
                            onOpenOptions={() => onOpenSheet('display')}
                        />
                    )}
                </SlidingBar>
            </View>
            {props.children}
            <View style={[styles.statusBarCover, { height: safeArea.top }]} />
            <KeyboardAvoidingView behavior="padding" enabled={editor.text.draft !== null} style={styles.bottom}>
                <SlidingBar edge="bottom" isVisible={isVisible} onLayout={props.onBottomBarLayout}>
                    {mode === 'annotate' && <AnnotationPanel editor={editor} />}
                    {getPracticeMode(mode) && props.practicePanel}
                    {mode === 'read' && (
                        <Toolbar
                            isTransposed={props.isTransposed}
                            onAction={(action) => (action === 'share' ? onOpenSheet('share') : onChangeMode(action))}
                            scrubber={
                                <Scrubber
                                    measures={score.source.header.measures}
                                    topMeasure={props.topMeasure}
                                    onScrub={props.onScrub}
                                    onOpenGoTo={() => onOpenSheet('goTo')}
                                />
                            }
                        />
                    )}
                </SlidingBar>
            </KeyboardAvoidingView>
        </>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    top: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
    statusBarCover: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.scoreBackground },
    bottom: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
}));
