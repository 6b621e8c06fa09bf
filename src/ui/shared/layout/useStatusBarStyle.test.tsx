import { act } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';

import { fakeNativeViews } from '@dev/fakeNativeViews';
import { clubFixture } from '@dev/fakeServer/fixtures/session';
import { openMatch } from '@dev/testing/openScreens';
import { listStackScreens, press, TestApp } from '@dev/testing/TestApp';

const useFakeColorScheme = create<'light' | 'dark'>(() => 'light');

function listStatusBarStyles() {
  return listStackScreens().map(({ statusBarStyle }) => statusBarStyle);
}

beforeEach(() => {
  useFakeColorScheme.setState('light');
  jest.mocked(useColorScheme).mockImplementation(useFakeColorScheme);
});

describe('statusBarStyle', () => {
  it.each([
    ['light', 'dark'],
    ['dark', 'light'],
  ] as const)('of a tab in the %s theme is %s', async (colorScheme, expectedStyle) => {
    useFakeColorScheme.setState(colorScheme);

    await new TestApp().launch();

    expect(listStatusBarStyles()).toEqual([expectedStyle]);
  });

  it('is light on Welcome, and dark on the form above it', async () => {
    await new TestApp({ user: 'none' }).launch();

    await press('Sign in');

    expect(listStatusBarStyles()).toEqual(['light', 'dark']);
  });

  it.each(['light', 'dark'] as const)('is light on a hero in the %s theme', async colorScheme => {
    useFakeColorScheme.setState(colorScheme);

    await openMatch();

    expect(listStatusBarStyles().at(-1)).toBe('light');
  });

  it('is light only while a sheet covers a light screen', async () => {
    await new TestApp().launch();
    await press('More');
    await press(/Language/);
    expect(listStatusBarStyles()).toEqual(['light']);

    await press('Close');

    expect(listStatusBarStyles()).toEqual(['dark']);
  });

  it('of an unfocused screen follows a theme change only on focus', async () => {
    useFakeColorScheme.setState('dark');
    await openMatch();
    act(() => useFakeColorScheme.setState('light'));
    expect(listStatusBarStyles()).toEqual(['light', 'light']);

    await press('Back');

    expect(listStatusBarStyles()).toEqual(['dark']);
  });

  it('is dark on the error screen that replaces a hero', async () => {
    // React logs every error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const app = new TestApp({ club: { modules: { ...clubFixture.modules, food: true } } });
    app.server.respond('getFoodOrdering', { orderingUrl: 'https://example.org', videoId: null });
    app.services.views = {
      ...fakeNativeViews,
      WebPage() {
        throw new Error('WebPage failed to render');
      },
    };
    await app.launch();
    await press('More');

    await press('Food ordering');

    expect(listStatusBarStyles()).toEqual(['dark', 'dark']);
    logError.mockRestore();
  });
});
