import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MaxFontScaleContext, maxFontScales, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { ScreenFooter } from './ScreenFooter';
import { Text } from './Text';
import { useIsWideLayout } from './useIsWideLayout';

interface ScreenTitleProps {
    readonly title: string;
    readonly subtitle?: ReactNode;
}

/** The large title under a back bar. A screen with its own list puts it in the list's header. */
export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.titleBlock}>
            <Text variant="title" role="heading">
                {title}
            </Text>
            {typeof subtitle === 'string' ? <Text variant="secondary">{subtitle}</Text> : subtitle}
        </View>
    );
}

export interface ScreenProps {
    /** The large title: beside `actions` on a tab's first screen, under the bar when `onBack` is set. */
    readonly title?: string;
    readonly subtitle?: ReactNode;
    /** A small title inside the back bar. */
    readonly barTitle?: string;
    readonly onBack?: () => void;
    readonly backIcon?: 'chevron-back' | 'close';
    readonly backLabel?: string;
    readonly actions?: ReactNode;
    /** False when the child is a list that scrolls itself and applies the page margin. */
    readonly isScrollable?: boolean;
    /** Allows the width of a two-column list instead of the readable width. */
    readonly isWide?: boolean;
    /** Pinned above the keyboard and the home indicator. */
    readonly footer?: ReactNode;
    readonly children: ReactNode;
}

export function Screen({
    title,
    subtitle,
    barTitle,
    onBack,
    backIcon = 'chevron-back',
    backLabel = 'Back',
    actions,
    isScrollable = true,
    isWide = false,
    footer,
    children,
}: ScreenProps): ReactElement {
    const styles = useStyles();
    const safeAreaPadding = useSafeAreaPadding();
    const column = isWide ? styles.wideColumn : styles.readableColumn;
    const titleUnderBar = onBack && title !== undefined && <ScreenTitle title={title} subtitle={subtitle} />;

    return (
        <View style={[styles.screen, safeAreaPadding]}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <MaxFontScaleContext value={maxFontScales.bar}>
                    {onBack && (
                        <View style={[styles.backBar, column]}>
                            <IconButton icon={backIcon} label={backLabel} onPress={onBack} />
                            <View style={styles.fill}>
                                {barTitle !== undefined && (
                                    <Text variant="heading" role="heading" numberOfLines={1}>
                                        {barTitle}
                                    </Text>
                                )}
                            </View>
                            {actions}
                        </View>
                    )}
                    {!onBack && title !== undefined && (
                        <View style={[styles.titleBar, column]}>
                            <View style={styles.fill}>
                                <ScreenTitle title={title} subtitle={subtitle} />
                            </View>
                            {actions}
                        </View>
                    )}
                </MaxFontScaleContext>
                {isScrollable ? (
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, column]}>
                        {titleUnderBar}
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.fill, column]}>
                        {titleUnderBar && <View style={styles.fixedTitle}>{titleUnderBar}</View>}
                        {children}
                    </View>
                )}
                {footer && (
                    <ScreenFooter>
                        <View style={[styles.footer, column]}>
                            <MaxFontScaleContext value={maxFontScales.panel}>{footer}</MaxFontScaleContext>
                        </View>
                    </ScreenFooter>
                )}
            </KeyboardAvoidingView>
        </View>
    );
}

/** The tab bar already covers the inset of its own edge: the bottom, or the left when it is a side rail. */
function useSafeAreaPadding(): Record<'paddingTop' | 'paddingRight' | 'paddingBottom' | 'paddingLeft', number> {
    const insets = useSafeAreaInsets();
    const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
    const isWideLayout = useIsWideLayout();
    return {
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: isInsideTabs && !isWideLayout ? 0 : insets.bottom,
        paddingLeft: isInsideTabs && isWideLayout ? 0 : insets.left,
    };
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    readableColumn: { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' },
    wideColumn: { width: '100%', maxWidth: sizes.listWidth, alignSelf: 'center' },
    backBar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: 56,
        paddingLeft: spacing.xs,
        paddingRight: spacing.md,
    },
    titleBar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: 64,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
        paddingHorizontal: spacing.page,
    },
    titleBlock: { gap: spacing.xs },
    fixedTitle: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
    content: {
        flexGrow: 1,
        gap: spacing.md,
        paddingHorizontal: spacing.page,
        paddingTop: spacing.xs,
        paddingBottom: spacing.xl,
    },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
}));
