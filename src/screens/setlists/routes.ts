export type SetlistsStackParamList = {
    readonly Setlists: undefined;
    readonly Setlist: { readonly setlistId: string };
};
