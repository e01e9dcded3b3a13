import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PanelSurface, useIsTwoColumnPanel } from '../../../components/practice/PanelSurface';
import { IconButton, Text } from '../../../components/ui';
import { createThemedStyles, spacing } from '../../../theme';

/** On a shorter screen the details start hidden, because they would leave too little room for music. */
const EXPANDED_MIN_WINDOW_HEIGHT = 700;
const MAX_DETAILS_HEIGHT_RATIO = 0.4;

interface PracticePanelProps {
    readonly title: string;
    readonly onClose: () => void;
    /** Shown in the header instead of the title. */
    readonly accessory?: ReactNode;
    readonly notice?: ReactNode;
    /** Two groups of controls that can be hidden. They stack, or stand side by side on a wide screen. */
    readonly details?: readonly [ReactNode, ReactNode];
    readonly startsCollapsed?: boolean;
    /** The controls that are always visible. */
    readonly children: ReactNode;
}

export function PracticePanel(props: PracticePanelProps): ReactElement {
    const { title, onClose, accessory, notice, details, startsCollapsed = false, children } = props;
    const styles = useStyles();
    const { height } = useWindowDimensions();
    const isTwoColumn = useIsTwoColumnPanel();
    const [chosenExpansion, setChosenExpansion] = useState<boolean | null>(null);
    const isExpanded = chosenExpansion ?? (!startsCollapsed && height >= EXPANDED_MIN_WINDOW_HEIGHT);

    const buttons = (
        <View style={styles.buttons}>
            {details && (
                <IconButton
                    icon={isExpanded ? 'chevron-down' : 'chevron-up'}
                    label={isExpanded ? 'Show fewer controls' : 'Show more controls'}
                    color="textSecondary"
                    iconSize={22}
                    onPress={() => setChosenExpansion(!isExpanded)}
                />
            )}
            <IconButton icon="close" label={`Close ${title}`} color="textSecondary" iconSize={22} onPress={onClose} />
        </View>
    );
    return (
        <PanelSurface label={title}>
            <View style={[styles.header, isTwoColumn && styles.wideHeader]}>
                <View style={!isTwoColumn && styles.fill}>{accessory ?? <Text variant="section">{title}</Text>}</View>
                {isTwoColumn && <View style={styles.fill}>{children}</View>}
                {buttons}
            </View>
            <View style={styles.body}>
                {/* The panel grows upwards, so a notice above the controls does not move them. */}
                {notice}
                {!isTwoColumn && children}
                {details && isExpanded && (
                    <ScrollView
                        bounces={false}
                        style={{ maxHeight: height * MAX_DETAILS_HEIGHT_RATIO }}
                        contentContainerStyle={isTwoColumn && styles.columns}
                    >
                        <View style={isTwoColumn && styles.fill}>{details[0]}</View>
                        <View style={isTwoColumn && styles.fill}>{details[1]}</View>
                    </ScrollView>
                )}
            </View>
        </PanelSurface>
    );
}

const useStyles = createThemedStyles(() => ({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingTop: spacing.xs },
    wideHeader: { gap: spacing.xl, paddingTop: spacing.sm },
    // The icons, not their touch targets, line up with the panel's margin.
    buttons: { flexDirection: 'row', marginRight: -spacing.cardGap },
    body: { gap: spacing.sm },
    columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl, paddingTop: spacing.xs },
    fill: { flex: 1 },
}));
