export type WorkspacesStackParamList = {
    readonly Workspaces: undefined;
    readonly Workspace: { readonly workspaceId: string };
    readonly WorkspaceMembers: { readonly workspaceId: string };
    readonly InviteMembers: { readonly workspaceId: string };
};
