export type RehearsalsStackParamList = {
    readonly Rehearsals: undefined;
    readonly Rehearsal: { readonly rehearsalId: string };
    /** Creates a rehearsal when `rehearsalId` is omitted. */
    readonly RehearsalEditor: { readonly rehearsalId?: string } | undefined;
    readonly Setlist: { readonly setlistId: string };
};
