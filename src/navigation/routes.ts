import type { NavigatorScreenParams } from '@react-navigation/native';
import type { LibraryStackParamList } from '../screens/library/routes';
import type { RehearsalsStackParamList } from '../screens/rehearsals/routes';
import type { SetlistsStackParamList } from '../screens/setlists/routes';
import type { SettingsStackParamList } from '../screens/settings/routes';
import type { WorkspacesStackParamList } from '../screens/workspaces/routes';

export type TabsParamList = {
    readonly LibraryTab: NavigatorScreenParams<LibraryStackParamList> | undefined;
    readonly SetlistsTab: NavigatorScreenParams<SetlistsStackParamList> | undefined;
    readonly RehearsalsTab: NavigatorScreenParams<RehearsalsStackParamList> | undefined;
    readonly WorkspacesTab: NavigatorScreenParams<WorkspacesStackParamList> | undefined;
    readonly SettingsTab: NavigatorScreenParams<SettingsStackParamList> | undefined;
};

export interface ViewerParams {
    readonly scoreId: string;
    /** 1-based position of the measure to show first. */
    readonly startMeasure?: number;
    /** 1-based positions, inclusive. */
    readonly loop?: { readonly startMeasure: number; readonly endMeasure: number };
}

export type RootStackParamList = {
    readonly SignIn: undefined;
    readonly ResetPassword: { readonly email: string };
    readonly Tabs: NavigatorScreenParams<TabsParamList> | undefined;
    readonly Viewer: ViewerParams;
    readonly Performance: { readonly setlistId: string; readonly startItemIndex?: number };
    readonly AudioAlignment: { readonly scoreId: string };
    readonly ScoreDetails: { readonly scoreId: string };
    readonly SyncStatus: undefined;
    readonly VerifyEmail: undefined;
};

// Types every useNavigation() call with the root routes.
declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends RootStackParamList {}
    }
}
