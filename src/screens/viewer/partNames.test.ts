import { listPartNames } from './partNames';

test('numbers repeated names and joins the lines of a name', () => {
    const parts = ['Violin', 'Violin', 'Soprano\nAlto'].map((name) => ({ name }));
    expect(listPartNames({ parts })).toEqual(['Violin 1', 'Violin 2', 'Soprano Alto']);
});
