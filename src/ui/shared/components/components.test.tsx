import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { createI18n } from '../i18n/resources';
import { ErrorText } from './ErrorText';
import { SearchField } from './SearchField';
import { Stepper } from './Stepper';
import { Toggle } from './Toggle';
import { Typography } from './Typography';

it.each([
  ['HC Duinrand', 28],
  ['Koninklijke Hockeyclub Duinrand', 20],
])('renders the title %s with fontSize %i', (title, fontSize) => {
  render(<Typography variant="title">{title}</Typography>);

  expect(screen.getByText(title)).toHaveStyle({ fontSize });
});

it('passes a switch its label as accessibilityLabel', () => {
  render(<Toggle label="News" isOn onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'News');
});

it('announces an error to screen readers', () => {
  render(<ErrorText message="This is required." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('This is required.');
});

it("announces a stepper's new value to screen readers", () => {
  const labels = { decreaseLabel: 'Decrease', increaseLabel: 'Increase' };
  render(<Stepper value={1} minValue={0} maxValue={9} onChange={jest.fn()} {...labels} />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2');
});

describe('a search field', () => {
  const i18n = createI18n('en');
  const buildField = (value: string) => (
    <I18nextProvider i18n={i18n}>
      <SearchField label="Search" value={value} onChange={jest.fn()} />
    </I18nextProvider>
  );

  it('shows an edit before `value` has followed it', () => {
    render(buildField('An'));

    fireEvent.changeText(screen.getByRole('searchbox'), 'Ann');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Ann');
  });

  it('shows a `value` that is reset after an edit', () => {
    render(buildField(''));
    fireEvent.changeText(screen.getByRole('searchbox'), 'A');
    screen.rerender(buildField('A'));

    screen.rerender(buildField(''));

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});
