import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { ChoiceIndicator, playHaptic, Screen, Text, Touchable } from '../../components/ui';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { saveThemePreference, useThemePreference } from '../../store/themePreferenceStore';
import { createThemedStyles, radii, spacing, themes } from '../../theme';
import type { ThemePreference } from '../../theme';
import { ThemePreview } from './ThemePreview';
import { THEME_LABELS } from './themeLabels';

const PREFERENCE_ROWS: readonly (readonly ThemePreference[])[] = [
    ['system', 'light'],
    ['sepia', 'stage'],
];

function ThemeOption({ preference }: { readonly preference: ThemePreference }): ReactElement {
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
            style={[styles.option, isSelected && styles.selected]}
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
    return (
        <Screen title="Theme" subtitle="For the music and everything around it." onBack={navigation.goBack}>
            <View role="radiogroup" aria-label="Theme" style={styles.grid}>
                {PREFERENCE_ROWS.map((preferences) => (
                    <View key={preferences[0]} style={styles.row}>
                        {preferences.map((preference) => (
                            <ThemeOption key={preference} preference={preference} />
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
        flex: 1,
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
