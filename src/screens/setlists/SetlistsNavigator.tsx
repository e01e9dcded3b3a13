import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SetlistScreen } from './SetlistScreen';
import { SetlistsScreen } from './SetlistsScreen';
import type { SetlistsStackParamList } from './routes';

const Stack = createNativeStackNavigator<SetlistsStackParamList>();

export function SetlistsNavigator(): ReactElement {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Setlists" component={SetlistsScreen} />
            <Stack.Screen name="Setlist" component={SetlistScreen} />
        </Stack.Navigator>
    );
}
