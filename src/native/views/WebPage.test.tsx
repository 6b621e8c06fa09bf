import '@dev/testing/native/stubNativeModules';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { WebPage } from './WebPage';

function renderPage(url = 'https://club.example/rules') {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<WebPage url={url} accessibilityLabel="Rules" {...callbacks} />);
  return callbacks;
}

describe('WebPage', () => {
  it.each([
    ['https://other.example/', true],
    ['about:blank', true],
    ['tel:0612345678', false],
    ['file:///rules.html', false],
  ])('resolves onShouldStartLoadWithRequest for %s to %s', (url, expectedResult) => {
    renderPage();

    const { onShouldStartLoadWithRequest } = screen.UNSAFE_getByType(WebView).props;

    expect(onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
  });

  it('reports an error instead of loading a URL with another scheme', () => {
    const { onError } = renderPage('file:///rules.html');

    expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('does not report an HTTP error page as loaded', () => {
    const { onLoad, onError } = renderPage();

    fireEvent(screen.UNSAFE_getByType(WebView), 'httpError');
    fireEvent(screen.UNSAFE_getByType(WebView), 'load');

    expect(onError).toHaveBeenCalledTimes(1);
    expect(onLoad).not.toHaveBeenCalled();
  });
});
