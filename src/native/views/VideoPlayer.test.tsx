import '@dev/testing/native/stubNativeModules';

import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { VideoPlayer } from './VideoPlayer';

function renderPlayer(videoId = 'abcDEF123_-') {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<VideoPlayer videoId={videoId} height={200} accessibilityLabel="Video" {...callbacks} />);
  return callbacks;
}

describe('VideoPlayer', () => {
  it('loads a local player page with the app id as its origin', () => {
    renderPlayer();

    expect(screen.UNSAFE_getByType(WebView).props.source).toEqual({
      html: expect.stringContaining('abcDEF123_-'),
      baseUrl: 'https://app.stickside/',
    });
  });

  it('reports an error instead of loading a malformed video id', () => {
    const { onError } = renderPlayer("not'an'id");

    expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports an error when the player never becomes ready', () => {
    const { onError } = renderPlayer();

    jest.runOnlyPendingTimers();

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
