import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, KeyboardAvoidingView } from 'react-native';

import { fakeNativeViews } from '@dev/fakeNativeViews';
import { managerPermissions } from '@dev/fakeServer/fixtures/matches';
import { clubFixture, createFixtureId } from '@dev/fakeServer/fixtures/session';
import { openMatch, pressMenuAction } from '@dev/testing/openScreens';
import { advanceTimers, enterText, listStackScreens, press, TestApp } from '@dev/testing/TestApp';

const sheetTitle = 'When are you away?';
const reasonLabel = /^Reason/;

async function openEditedSheet(app = new TestApp({ member: { roles: [] } })) {
  app.server.hang('createAbsencePeriods');
  await app.launch();
  await press('Away for a period');
  await enterText(reasonLabel, 'Holiday');
  return app;
}

async function openPickerAboveSheet(testApp?: TestApp) {
  const app = await openEditedSheet(testApp);
  await press(/^From/);
  return app;
}

async function openLanguageSheet() {
  const app = new TestApp({ user: 'guest' });
  await app.launch();
  await press('More');
  await press(/Language/);
  return app;
}

async function openNewsNotification({ server, services }: TestApp) {
  server.hang('getNewsItem');
  server.hang('markNotificationsRead');
  act(() => services.push.openNotification({ type: 'news', id: createFixtureId() }));
  await advanceTimers(50);
}

async function pressAndroidBack({ services }: TestApp) {
  act(() => services.appLifecycle.backPressed.emit());
  await advanceTimers(50);
}

function expectScreenReaderFocus(expectedProps: object) {
  expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall).toMatchObject([
    { props: expectedProps },
    'focus',
  ]);
}

describe('a sheet', () => {
  it("closes on Android's back button", async () => {
    await pressAndroidBack(await openLanguageSheet());

    expect(screen.queryByRole('heading', { name: 'Language' })).toBeNull();
  });

  it("closes on VoiceOver's escape gesture", async () => {
    await openLanguageSheet();

    fireEvent(screen.getByRole('heading', { name: 'Language' }), 'accessibilityEscape');

    expect(screen.queryByRole('heading', { name: 'Language' })).toBeNull();
  });

  it("asks before Android's back button discards its text", async () => {
    const app = await openEditedSheet();
    app.services.dialogs.isConfirmed = false;

    await pressAndroidBack(app);

    expect(app.services.dialogs.confirmations).toHaveLength(1);
    expect(screen.getByLabelText(reasonLabel)).toHaveDisplayValue('Holiday');
  });

  it('hides its screen and the tab bar from screen readers', async () => {
    await openLanguageSheet();

    expect(screen.queryByRole('heading', { name: 'More' })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Teams' })).toBeNull();
  });

  it('moves the screen reader to its title', async () => {
    await openEditedSheet();

    fireEvent(screen.getByRole('heading', { name: sheetTitle }), 'layout');

    expectScreenReaderFocus({ children: sheetTitle });
  });

  it('returns the screen reader to the button that opened it', async () => {
    await openEditedSheet();

    await press('Close');
    await advanceTimers(0);

    expectScreenReaderFocus({ accessibilityLabel: 'Away for a period' });
  });

  it("disables iOS's back swipe only while it is open", async () => {
    await openMatch(managerPermissions);
    await press('More actions');
    expect(listStackScreens().at(-1)?.gestureEnabled).toBe(false);

    await press('Close');

    expect(listStackScreens().at(-1)?.gestureEnabled).toBe(true);
  });

  it('opens in a KeyboardAvoidingView that was already mounted', async () => {
    await openMatch(managerPermissions);
    const mountedViews = screen.UNSAFE_getAllByType(KeyboardAvoidingView);

    await press('More actions');

    expect(mountedViews.filter(view => within(view).queryByLabelText('Close'))).toHaveLength(1);
  });

  it('replaces a menu that closes in the same event', async () => {
    await openMatch(managerPermissions);

    await pressMenuAction('Enter the score');

    expect(screen.getAllByLabelText('Close', { includeHiddenElements: true })).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
  });

  it('is hidden when a notification selects another tab', async () => {
    const { services } = await openLanguageSheet();

    act(() => services.push.openNotification({ type: 'agenda', id: clubFixture.id }));
    await advanceTimers(50);

    expect(screen.queryByRole('heading', { name: 'Language' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Teams' })).toBeVisible();
  });

  it('shows a toast instead of its screen', async () => {
    const app = await openEditedSheet();
    await app.setConnected(false);

    await press('Save');

    expect(screen.getAllByRole('alert', { includeHiddenElements: true })).toHaveLength(1);
    expect(screen.getByRole('alert')).toHaveTextContent(/^You're offline/);
  });
});

describe('a picker above a sheet', () => {
  it('hides the sheet from screen readers', async () => {
    await openPickerAboveSheet();

    expect(screen.getByLabelText('Picked value')).toBeVisible();
    expect(screen.queryByRole('heading', { name: sheetTitle })).toBeNull();
  });

  it('dismisses the keyboard', async () => {
    await openEditedSheet();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await press(/^From/);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it("closes alone on Android's back button", async () => {
    await pressAndroidBack(await openPickerAboveSheet());

    expect(screen.queryByLabelText('Picked value')).toBeNull();
    expect(screen.getByLabelText(reasonLabel)).toHaveDisplayValue('Holiday');
  });

  it('does not cover the screen that a notification opens', async () => {
    await openNewsNotification(await openPickerAboveSheet());

    expect(screen.getByRole('button', { name: 'Back' })).toBeVisible();
    expect(screen.queryByLabelText('Picked value', { includeHiddenElements: true })).toBeNull();
  });

  it("keeps the sheet's text while a notification's screen is open", async () => {
    await openNewsNotification(await openPickerAboveSheet());

    await press('Back');

    expect(screen.getByLabelText(reasonLabel)).toHaveDisplayValue('Holiday');
  });

  it('replaces only its own tab when it fails to render', async () => {
    // React logs every error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const app = new TestApp({ member: { roles: [] } });
    app.services.views = {
      ...fakeNativeViews,
      DateTimeDialog() {
        throw new Error('DateTimeDialog failed to render');
      },
    };

    await openPickerAboveSheet(app);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Teams' })).toBeVisible();
    logError.mockRestore();
  });
});
