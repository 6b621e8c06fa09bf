import { getTaskCategory } from './taskCategories';

it.each([
  ['Driver', 'driver'],
  ['Rijden', 'driver'],
  ['Fruit in de rust', 'snacks'],
  ['Wassen', 'laundry'],
  ['Bardienst', 'drinks'],
  ['Spelleider', 'umpire'],
  ['Team photo', 'photos'],
  ['Player cards', 'other'],
  ['Barbecue', 'other'],
])('categorises the title %s as %s', (title, expectedCategory) => {
  expect(getTaskCategory(title)).toBe(expectedCategory);
});
