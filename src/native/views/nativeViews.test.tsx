import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createLazyView } from './nativeViews';

function Label({ text }: { text: string }) {
  return <Text>{text}</Text>;
}

describe('createLazyView', () => {
  it('does not call loadView before the first render', () => {
    const loadView = jest.fn(() => Promise.resolve(Label));

    createLazyView(loadView);

    expect(loadView).not.toHaveBeenCalled();
  });

  it('renders the loaded view with its props', async () => {
    const LazyLabel = createLazyView(() => Promise.resolve(Label));

    render(<LazyLabel text="Loaded" />);

    expect(await screen.findByText('Loaded')).toBeVisible();
  });
});
