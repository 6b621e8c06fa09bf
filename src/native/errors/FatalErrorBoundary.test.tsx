import { render } from '@testing-library/react-native';

import { FatalErrorBoundary } from './FatalErrorBoundary';

it('passes a render error to the global handler as fatal', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const globalHandler = jest.fn();
  ErrorUtils.setGlobalHandler(globalHandler);
  const error = new Error('Provider failed to render');
  function FailingProvider(): never {
    throw error;
  }

  render(<FailingProvider />, { wrapper: FatalErrorBoundary });

  expect(globalHandler.mock.calls).toEqual([[error, true]]);
});
