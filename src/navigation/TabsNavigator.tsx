import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, useIsWideLayout } from '../components/ui';
import type { IconName } from '../components/ui';
import { LibraryNavigator } from '../screens/library/LibraryNavigator';
import { RehearsalsNavigator } from '../screens/rehearsals/RehearsalsNavigator';
import { SetlistsNavigator } from '../screens/setlists/SetlistsNavigator';
import { SettingsNavigator } from '../screens/settings/SettingsNavigator';
import { useSyncNoticeDialogs } from '../screens/syncStatus/useSyncNoticeDialogs';
import { WorkspacesNavigator } from '../screens/workspaces/WorkspacesNavigator';
import { createThemedStyles, spacing, useTheme } from '../theme';
import type { TabsParamList } from './routes';

const TAB_BAR_HEIGHT = 58;
const ICON_SIZE = 24;

const Tabs = createBottomTabNavigator<TabsParamList>();

function createTabOptions(title: string, icon: IconName, activeIcon: IconName): BottomTabNavigationOptions {
    return {
        title,
        tabBarAccessibilityLabel: title,
        tabBarIcon: ({ focused }) => (
            <Icon name={focused ? activeIcon : icon} size={ICON_SIZE} color={focused ? 'primary' : 'textSecondary'} />
        ),
        tabBarLabel: ({ focused }) => <TabLabel title={title} isFocused={focused} />,
    };
}

// Five labels share 320 pt, so they keep their size at any text scale, as the system's own tab bars do.
function TabLabel({ title, isFocused }: { readonly title: string; readonly isFocused: boolean }): ReactElement {
    const styles = useStyles();
    return (
        <Text
            variant="captionStrong"
            color={isFocused ? 'primary' : 'textSecondary'}
            allowFontScaling={false}
            style={styles.label}
        >
            {title}
        </Text>
    );
}

export function TabsNavigator(): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    useSyncNoticeDialogs();
    const layoutOptions: BottomTabNavigationOptions = useIsWideLayout()
        ? {
              tabBarPosition: 'left',
              tabBarVariant: 'material',
              tabBarActiveBackgroundColor: colors.primaryContainer,
              tabBarStyle: styles.bar,
          }
        : { tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }] };

    return (
        <Tabs.Navigator screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', ...layoutOptions }}>
            <Tabs.Screen
                name="LibraryTab"
                component={LibraryNavigator}
                options={createTabOptions('Library', 'library-outline', 'library')}
            />
            <Tabs.Screen
                name="SetlistsTab"
                component={SetlistsNavigator}
                options={createTabOptions('Setlists', 'list-outline', 'list')}
            />
            <Tabs.Screen
                name="RehearsalsTab"
                component={RehearsalsNavigator}
                options={createTabOptions('Rehearsals', 'calendar-outline', 'calendar')}
            />
            <Tabs.Screen
                name="WorkspacesTab"
                component={WorkspacesNavigator}
                options={createTabOptions('Workspaces', 'people-outline', 'people')}
            />
            <Tabs.Screen
                name="SettingsTab"
                component={SettingsNavigator}
                options={createTabOptions('Settings', 'settings-outline', 'settings')}
            />
        </Tabs.Navigator>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    bar: { backgroundColor: colors.surface, borderColor: colors.border, elevation: 0 },
    // The negative margin lets "Workspaces" use the item's padding on a 320 pt screen.
    label: { fontSize: 11, marginHorizontal: -spacing.xs },
}));
