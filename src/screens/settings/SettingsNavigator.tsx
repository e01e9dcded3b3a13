import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { RecentlyDeletedScreen } from '../library/RecentlyDeletedScreen';
import { AccountScreen } from './AccountScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LicencesScreen } from './LicencesScreen';
import { SettingsScreen } from './SettingsScreen';
import { StorageScreen } from './StorageScreen';
import { ThemeScreen } from './ThemeScreen';
import type { SettingsStackParamList } from './routes';

const Stack = createNativeStackNavigator<SettingsStackParamList>();

export function SettingsNavigator(): ReactElement {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="Storage" component={StorageScreen} />
            <Stack.Screen name="Theme" component={ThemeScreen} />
            <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
        </Stack.Navigator>
    );
}
