import { buildFolderTree, getFolderPath } from './folderTree';

const createFolder = (id: string, parentId: string | null) => ({ id, name: id, parentId });

test('shows a folder whose parent is missing at the root', () => {
    expect(buildFolderTree([createFolder('a', 'gone')]).get('a').parentId).toBeNull();
});

test('breaks a cycle and keeps every folder reachable', () => {
    const tree = buildFolderTree([createFolder('a', 'b'), createFolder('b', 'c'), createFolder('c', 'a')]);
    expect(getFolderPath(tree, 'a').map((folder) => folder.id)).toEqual(['c', 'b', 'a']);
});

test('orders folders by name, ignoring case and accents and comparing numbers by value', () => {
    const tree = buildFolderTree(['Grade 10', 'Études', 'duets', 'Grade 2'].map((name) => createFolder(name, null)));
    expect([...tree.keys()]).toEqual(['duets', 'Études', 'Grade 2', 'Grade 10']);
});
