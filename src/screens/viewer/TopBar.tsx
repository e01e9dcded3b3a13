import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../../components/ui';
import type { ScoreRecord } from '../../storage/entities';
import { createThemedStyles, MaxFontScaleContext, maxFontScales, sizes, spacing } from '../../theme';

/** The same in every mode and at every text size, so that the music never moves when the bar changes. */
export const TOP_BAR_HEIGHT = 56;

export function TopBar({ children }: { readonly children: ReactNode }): ReactElement {
    const styles = useStyles();
    const { top, left, right } = useSafeAreaInsets();
    const frame = {
        height: top + TOP_BAR_HEIGHT,
        paddingTop: top,
        paddingLeft: left + spacing.xs,
        paddingRight: right + spacing.xs,
    };
    return (
        <View style={[styles.bar, frame]}>
            <MaxFontScaleContext value={maxFontScales.bar}>{children}</MaxFontScaleContext>
        </View>
    );
}

interface TitleBarProps {
    readonly record: ScoreRecord | null;
    readonly onBack: () => void;
    readonly children?: ReactNode;
}

export function TitleBar({ record, onBack, children }: TitleBarProps): ReactElement {
    const styles = useStyles();
    return (
        <TopBar>
            <IconButton icon="chevron-back" label="Back" onPress={onBack} />
            <View style={styles.titles}>
                {record && (
                    <Text
                        variant="scoreTitle"
                        role="heading"
                        numberOfLines={1}

                        style={styles.title}
                    >
                        {record.title}
                    </Text>
                )}
                {Boolean(record?.composer) && (
                    <Text variant="caption" numberOfLines={1}>
                        {record?.composer}
                    </Text>
                )}
            </View>
            {children}
        </TopBar>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        borderBottomWidth: sizes.border,
        borderBottomColor: colors.border,
        backgroundColor: colors.scoreBackground,
    },
    titles: { flex: 1, paddingRight: spacing.sm },
    title: { fontSize: 17, lineHeight: 22 },
}));
