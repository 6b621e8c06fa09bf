import { pickChangedFields } from './pickChangedFields';

it('picks the changed fields, comparing lists by content', () => {
  const original = { title: 'Dinner', description: 'Bring cash', locationIds: ['a'] };

  const changes = pickChangedFields(original, { ...original, description: '', locationIds: ['a'] });

  expect(changes).toEqual({ description: '' });
});
