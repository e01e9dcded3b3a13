import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SetlistScreen } from '../setlists/SetlistScreen';
import { RehearsalEditorScreen } from './RehearsalEditorScreen';
import { RehearsalScreen } from './RehearsalScreen';
import { RehearsalsScreen } from './RehearsalsScreen';
import type { RehearsalsStackParamList } from './routes';

const Stack = createNativeStackNavigator<RehearsalsStackParamList>();

export function RehearsalsNavigator(): ReactElement {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Rehearsals" component={RehearsalsScreen} />
            <Stack.Screen name="Rehearsal" component={RehearsalScreen} />
            <Stack.Screen name="RehearsalEditor" component={RehearsalEditorScreen} />
            <Stack.Screen name="Setlist" component={SetlistScreen} />
        </Stack.Navigator>
    );
}
