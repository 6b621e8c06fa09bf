import '@dev/testing/native/stubNativeModules';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { WebPage } from './WebPage';

function renderPage(url = 'https://club.example/rules', onLinkPress?: jest.Mock) {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn(), onLinkPress };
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

  it('passes a link to onLinkPress instead of loading it', () => {
    const { onLinkPress } = renderPage('https://club.example/rules', jest.fn());
    const { onShouldStartLoadWithRequest } = screen.UNSAFE_getByType(WebView).props;

    const shouldLoad = onShouldStartLoadWithRequest({ url: 'https://club.example/rules.pdf' });

    expect(shouldLoad).toBe(false);
    expect(onLinkPress).toHaveBeenCalledWith('https://club.example/rules.pdf');
  });

  it.each([
    ['https://club.example/rules', true],
    ['https://club.example/rules#page2', true],
    ['intent://scan', false],
  ])('does not pass %s to onLinkPress', (url, expectedResult) => {
    const { onLinkPress } = renderPage('https://club.example/rules', jest.fn());
    const { onShouldStartLoadWithRequest } = screen.UNSAFE_getByType(WebView).props;

    const shouldLoad = onShouldStartLoadWithRequest({ url });

    expect(shouldLoad).toBe(expectedResult);
    expect(onLinkPress).not.toHaveBeenCalled();
  });

  it('reports an error instead of loading a URL with another scheme', () => {
    const { onError } = renderPage('file:///rules.html');

    expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('does not report an HTTP error page as loaded', () => {
    const { onLoad, onError } = renderPage();

    fireEvent(screen.UNSAFE_getByType(WebView), 'httpError', { nativeEvent: { statusCode: 404 } });
    fireEvent(screen.UNSAFE_getByType(WebView), 'load');

    expect(onError.mock.calls).toEqual([[404]]);
    expect(onLoad).not.toHaveBeenCalled();
  });
});
