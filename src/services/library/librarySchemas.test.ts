import { scoreMetadataSchema } from './librarySchemas';

test('parses tags without blanks or duplicates', () => {
    expect(scoreMetadataSchema.parse({ title: 'Air', composer: '', tags: ' baroque,, exam 、Baroque' }).tags).toEqual([
        'Baroque',
        'exam',
    ]);
});
