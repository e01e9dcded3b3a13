import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { ChoiceIndicator, playHaptic, Screen, Text, Touchable, useIsStackedLayout } from '../../components/ui';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { saveThemePreference, useThemePreference } from '../../store/themePreferenceStore';
import { createThemedStyles, radii, sizes, spacing, themes } from '../../theme';
import type { ThemePreference } from '../../theme';
import { ThemePreview } from './ThemePreview';
import { THEME_LABELS } from './themeLabels';

const PREFERENCE_ROWS: readonly (readonly ThemePreference[])[] = [
    ['system', 'light'],
    ['sepia', 'stage'],
];

interface ThemeOptionProps {
    readonly preference: ThemePreference;
    readonly style: StyleProp<ViewStyle>;
}

function ThemeOption({ preference, style }: ThemeOptionProps): ReactElement {
    const styles = useStyles();
    const { files } = useDeviceServices();
    const isSelected = useThemePreference() === preference;
    const { name, description } = THEME_LABELS[preference];
    const [leftTheme, rightTheme] =
        preference === 'system' ? [themes.light, themes.stage] : [themes[preference], themes[preference]];

    function selectTheme(): void {
        playHaptic('selection');
        void runReportingErrors(() => saveThemePreference(files, preference));
    }

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={name}
            onPress={selectTheme}
            style={[styles.option, style, isSelected && styles.selected]}
        >
            <View style={styles.preview}>
                <ThemePreview leftTheme={leftTheme} rightTheme={rightTheme} />
            </View>
            <View style={styles.labels}>
                <View style={styles.nameRow}>
                    <Text variant="bodyStrong" style={styles.fill}>
                        {name}
                    </Text>
                    <ChoiceIndicator kind="radio" isSelected={isSelected} />
                </View>
                <Text variant="caption">{description}</Text>
            </View>
        </Touchable>
    );
}

export function ThemeScreen(): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const isWide = !useIsStackedLayout(sizes.wideBreakpoint);
    const isStacked = useIsStackedLayout(sizes.tightStackedBreakpoint);
    return (
        <Screen title="Theme" subtitle="For the music and everything around it." onBack={navigation.goBack}>
            <View role="radiogroup" aria-label="Theme" style={[styles.grid, isWide && styles.row]}>
                {PREFERENCE_ROWS.map((preferences) => (
                    <View key={preferences[0]} style={[isStacked ? styles.grid : styles.row, isWide && styles.fill]}>
                        {preferences.map((preference) => (
                            <ThemeOption key={preference} preference={preference} style={!isStacked && styles.fill} />
                        ))}
                    </View>
                ))}
            </View>
        </Screen>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    grid: { gap: spacing.md },
    row: { flexDirection: 'row', gap: spacing.md },
    fill: { flex: 1 },
    option: {
        overflow: 'hidden',
        borderWidth: 2,
        borderColor: colors.border,
        borderRadius: radii.group,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
    preview: { borderBottomWidth: 1, borderColor: colors.border },
    labels: { padding: spacing.md },
    nameRow: { flexDirection: 'row', alignItems: 'center' },
}));
