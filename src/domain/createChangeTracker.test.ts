import { createChangeTracker } from './createChangeTracker';

it('includes a field that returns to its initial value after an earlier attempt', () => {
  const initialValues = { title: 'Dinner', description: 'Bring cash' };
  const trackChanges = createChangeTracker(initialValues);
  trackChanges({ ...initialValues, title: 'Lunch' });

  expect(trackChanges(initialValues)).toEqual({ title: 'Dinner' });
});
