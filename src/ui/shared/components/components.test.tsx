import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ErrorText } from './ErrorText';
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
