import { createNodeServices } from '../../dev/standIns/node/nodeServices';

const servicesPromise = createNodeServices();

/** The statements that were prepared and not yet finalized. */
export const openStatements = new Set();

function toExecuteResult({ rows, changeCount, lastInsertRowId }) {
    return { changes: changeCount, lastInsertRowId, getAllSync: () => rows };
}

/** The part of expo-sqlite that the native adapter calls, over sqlite-wasm. */
export async function openDatabaseAsync(databaseName) {
    const { databases } = await servicesPromise;
    const connection = await databases.open(databaseName);
    return {
        execAsync: async (sql) => void connection.queryArrays(sql, []),
        closeSync: () => connection.close(),
        prepareSync(sql) {
            const statement = {
                executeSync: (parameters) => toExecuteResult(connection.queryObjects(sql, parameters)),
                executeForRawResultSync: (parameters) => toExecuteResult(connection.queryArrays(sql, parameters)),
                finalizeSync: () => openStatements.delete(statement),
            };
            openStatements.add(statement);
            return statement;
        },
    };
}
