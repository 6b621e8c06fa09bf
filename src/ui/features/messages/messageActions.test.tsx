import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildMessage } from '@dev/fakeServer/fixtures/messages';
import { openConversation, openWithOlderPage } from '@dev/testing/openConversation';
import { advanceTimers, enterText, longPress, press } from '@dev/testing/TestApp';

describe("a message's bubble", () => {
  const url = 'https://example.org/menu';

  function runAccessibilityAction(label: string) {
    const bubble = screen.getByRole('group', { name: /Message from Noor Bakker/ });
    const actions: { name: string; label: string }[] = bubble.props.accessibilityActions;
    const actionName = actions.find(action => action.label === label)?.name;
    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName } });
    return advanceTimers(50);
  }

  it('explains the long press after a tap', async () => {
    await openConversation();

    await press(/Message from Noor Bakker/, 'group');

    expect(screen.getByText('Press and hold a message for options')).toBeVisible();
  });

  it('opens the menu instead of the link after a long press on a link', async () => {
    const { services } = await openConversation([buildMessage({ body: `Menu: ${url}` })]);

    await userEvent.longPress(screen.getByRole('link', { name: url }), { duration: 600 });

    expect(screen.getByText('Report to the admins')).toBeVisible();
    expect(services.linkOpener.openedUrls).toEqual([]);
  });

  it('opens the menu with a screen reader action', async () => {
    await openConversation();

    await runAccessibilityAction('Show options');

    expect(screen.getByText('Report to the admins')).toBeVisible();
  });

  it('opens a link with a screen reader action', async () => {
    const { services } = await openConversation([buildMessage({ body: `Menu: ${url}` })]);

    await runAccessibilityAction(`Open ${url}`);

    expect(services.linkOpener.openedUrls).toEqual([url]);
  });
});

describe("a message's menu", () => {
  it('has no Delete action when `canDelete` is false', async () => {
    await openConversation();

    await longPress(/Message from Noor Bakker/, 'group');

    expect(screen.getByText('Copy text')).toBeVisible();
    expect(screen.queryByText('Delete message')).toBeNull();
  });

  it('deletes a message on an older page', async () => {
    await openWithOlderPage(buildMessage({ body: 'Older', canDelete: true }));

    await longPress(/Message from Noor Bakker/, 'group');
    await press('Delete message');

    expect(await screen.findByText('Message deleted')).toBeVisible();
    expect(screen.queryByText('Older')).toBeNull();
  });

  it("removes a blocked author's messages from older pages", async () => {
    await openWithOlderPage();

    await longPress(/Message from Noor Bakker/, 'group');
    await press('Block Noor Bakker');

    expect(await screen.findByText('Noor Bakker is blocked')).toBeVisible();
    expect(screen.queryByText('Older')).toBeNull();
  });

  it('reports a message with a reason', async () => {
    const message = buildMessage();
    const { server } = await openConversation([message]);

    await longPress(/Message from Noor Bakker/, 'group');
    await press('Report to the admins');
    await enterText(/^What is wrong/, 'Unkind');
    await press('Report');

    expect(server.getRequests('reportMessage')).toMatchObject([
      { params: { id: message.id }, body: { reason: 'Unkind' } },
    ]);
  });
});
