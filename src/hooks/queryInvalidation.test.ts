import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createTestAccount } from '../../test/createTestAccount';
import { connectQueryInvalidation } from './queryInvalidation';

let account;
let queryClient;
let disconnect;

beforeEach(async () => {
    account = await createTestAccount();
    jest.useFakeTimers();
    queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
    disconnect = connectQueryInvalidation(account, queryClient);
});

afterEach(() => {
    disconnect();
    jest.useRealTimers();
});

async function observeQuery(topics, queryFn = jest.fn(() => 'data')) {
    const observer = new QueryObserver(queryClient, { queryKey: [topics], queryFn, meta: { topics } });
    const unsubscribe = observer.subscribe(() => undefined);
    await jest.advanceTimersByTimeAsync(0);
    return { observer, queryFn, unsubscribe };
}

test('reads again only the queries of the changed topic and id', async () => {
    const topicLists = [['score'], [['score', 'a']], [['score', 'b']], ['folder']];
    const queries = await Promise.all(topicLists.map((topics) => observeQuery(topics)));
    account.notifyChange('score', ['a']);
    await jest.advanceTimersByTimeAsync(0);
    expect(queries.map(({ queryFn }) => queryFn.mock.calls.length)).toEqual([2, 2, 1, 1]);
});

test('reads once at the start of a burst of changes and once after it', async () => {
    const { queryFn } = await observeQuery(['score']);
    ['a', 'b', 'c', 'd'].forEach((id) => account.notifyChange('score', [id]));
    await jest.advanceTimersByTimeAsync(1000);
    expect(queryFn).toHaveBeenCalledTimes(3);
});

test('discards a first read that started before the change', async () => {
    const slowRead = () => new Promise((resolve) => setTimeout(() => resolve('old'), 50));
    const { observer } = await observeQuery(['score'], jest.fn(() => 'new').mockImplementationOnce(slowRead));
    account.notifyChange('score', ['a']);
    await jest.advanceTimersByTimeAsync(1000);
    expect(observer.getCurrentResult().data).toBe('new');
});

test('leaves no outdated data for a screen that mounts later', async () => {
    const { unsubscribe } = await observeQuery(['score']);
    unsubscribe();
    account.notifyChange('score', ['a']);
    expect(queryClient.getQueryData([['score']])).toBeUndefined();
});
