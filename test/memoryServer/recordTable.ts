import type { ApiSchemas } from '../../src/api/schemas';

export type Entity = ApiSchemas['Entity'];

export type WireRecord<Name extends Entity> = ApiSchemas[Capitalize<Name>];

export type WireEntry = { [Name in Entity]: { entity: Name; record: WireRecord<Name> } }[Entity];

export interface StoredEntry {
    readonly entry: WireEntry;
    /** The op that last won, which breaks a tie between equal timestamps. */
    readonly opId: string;
}

export class RecordTable {
    private readonly entries = new Map<string, StoredEntry>();

    findEntry(entity: Entity, id: string): StoredEntry | undefined {
        return this.entries.get(`${entity}/${id}`);
    }

    findRecord<Name extends Entity>(entity: Name, id: string | null): WireRecord<Name> | undefined {
        return this.findEntry(entity, id ?? '')?.entry.record as WireRecord<Name> | undefined;
    }

    listEntries(): WireEntry[] {
        return [...this.entries.values()].map(({ entry }) => entry);
    }

    listRecords<Name extends Entity>(entity: Name): WireRecord<Name>[] {
        return this.listEntries().flatMap((entry) =>
            entry.entity === entity ? [entry.record as WireRecord<Name>] : [],
        );
    }

    putEntry(entry: WireEntry, opId = ''): void {
        this.entries.set(`${entry.entity}/${entry.record.id}`, { entry, opId });
    }

    deleteEntry({ entity, record }: WireEntry): void {
        this.entries.delete(`${entity}/${record.id}`);
    }
}
