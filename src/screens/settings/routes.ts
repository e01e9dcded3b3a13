export type SettingsStackParamList = {
    readonly Settings: undefined;
    readonly Account: undefined;
    readonly ChangePassword: undefined;
    readonly DeleteAccount: undefined;
    readonly Storage: undefined;
    readonly Theme: undefined;
    readonly RecentlyDeleted: undefined;
    readonly Licences: undefined;
};
