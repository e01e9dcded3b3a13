import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTwoColumnPanel } from '../../components/practice/PanelSurface';
import { Icon, type IconName } from '../../components/ui';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { ToolbarButton } from './ToolbarButton';
import type { PracticeMode } from './practiceContract';

export type ToolbarAction = PracticeMode | 'annotate' | 'share';

const ACTIONS: readonly { readonly action: ToolbarAction; readonly label: string; readonly icon: IconName }[] = [
    { action: 'annotate', label: 'Annotate', icon: 'pencil' },
    { action: 'play', label: 'Play', icon: 'play-circle-outline' },
    { action: 'loop', label: 'Loop', icon: 'repeat' },
    { action: 'scroll', label: 'Scroll', icon: 'arrow-down-circle-outline' },
    { action: 'transpose', label: 'Transpose', icon: 'swap-vertical' },
    { action: 'share', label: 'Share', icon: 'share-outline' },
];

interface ToolbarProps {
    readonly scrubber: ReactNode;
    /** Tints the Transpose button, so that a score in another key is never mistaken for the original. */
    readonly isTransposed: boolean;
    readonly onAction: (action: ToolbarAction) => void;
}

export function Toolbar({ scrubber, isTransposed, onAction }: ToolbarProps): ReactElement {
    const styles = useStyles();
    const { bottom, left, right } = useSafeAreaInsets();
    const isSingleRow = useIsTwoColumnPanel();
    const padding = { paddingBottom: Math.max(bottom, spacing.xs), paddingLeft: left, paddingRight: right };
    return (
        <View style={[styles.bar, isSingleRow && styles.singleRow, padding]}>
            <View style={isSingleRow ? styles.fill : styles.scrubberAbove}>{scrubber}</View>
            <View role="toolbar" aria-label="Score tools" style={[styles.buttons, isSingleRow && styles.fixedButtons]}>
                {ACTIONS.map(({ action, label, icon }) => {
                    const isActive = action === 'transpose' && isTransposed;
                    return (
                        <ToolbarButton
                            key={action}
                            label={label}
                            icon={<Icon name={icon} color={isActive ? 'primary' : 'text'} />}
                            onPress={() => onAction(action)}
                            style={isActive && styles.active}
                        />
                    );
                })}
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    bar: { borderTopWidth: sizes.border, borderTopColor: colors.border, backgroundColor: colors.surface },
    singleRow: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xs },
    fill: { flex: 1 },
    scrubberAbove: { marginBottom: -spacing.xs },
    buttons: { flexDirection: 'row' },
    fixedButtons: { width: 400 },
    active: { backgroundColor: colors.primaryContainer },
}));
