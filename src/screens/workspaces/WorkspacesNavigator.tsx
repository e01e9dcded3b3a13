import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { InviteMembersScreen } from './InviteMembersScreen';
import { WorkspaceMembersScreen } from './WorkspaceMembersScreen';
import { WorkspaceScreen } from './WorkspaceScreen';
import { WorkspacesScreen } from './WorkspacesScreen';
import type { WorkspacesStackParamList } from './routes';

const Stack = createNativeStackNavigator<WorkspacesStackParamList>();

export function WorkspacesNavigator(): ReactElement {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Workspaces" component={WorkspacesScreen} />
            <Stack.Screen name="Workspace" component={WorkspaceScreen} />
            <Stack.Screen name="WorkspaceMembers" component={WorkspaceMembersScreen} />
            <Stack.Screen name="InviteMembers" component={InviteMembersScreen} />
        </Stack.Navigator>
    );
}
