import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildOwnMessage } from '@dev/fakeServer/fixtures/messages';
import { teamFixture as team } from '@dev/fakeServer/fixtures/session';
import { openConversation, openConversations, sendText } from '@dev/testing/openConversation';
import { advanceTimers, press, type TestApp } from '@dev/testing/TestApp';

describe('the rules', () => {
  const firstRule = 'Keep it sporting';

  async function sendFirstMessage(page: object = { hasAcceptedRules: false }) {
    const app = await openConversations();
    app.server.respond('listMessages', { team, items: [], ...page });
    app.server.respond('acceptMessageRules', undefined);
    app.server.respond('sendMessage', ({ body }) => buildOwnMessage(body));
    await press(/Dames 2/);
    await sendText('On my way');
    return app;
  }

  function getSentTexts({ server }: TestApp) {
    return server.getRequests('sendMessage').map(({ body }) => body.body);
  }

  it.each([false, undefined])(
    'are shown instead of a send when `hasAcceptedRules` is %s',
    async hasAcceptedRules => {
      const app = await sendFirstMessage({ hasAcceptedRules });

      expect(screen.getByText(firstRule)).toBeVisible();
      expect(getSentTexts(app)).toEqual([]);
    },
  );

  it('dismiss the keyboard', async () => {
    await sendFirstMessage();
    await press('Close');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await press('Send');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('send the typed text once they are accepted', async () => {
    const app = await sendFirstMessage();

    await press('Accept and send');

    expect(app.server.getRequests('acceptMessageRules')).toHaveLength(1);
    expect(getSentTexts(app)).toEqual(['On my way']);
  });

  it('are not shown for a second message that precedes the next poll', async () => {
    const app = await sendFirstMessage();
    app.server.hang('listMessages');
    await press('Accept and send');

    await sendText('Running late');

    expect(getSentTexts(app)).toEqual(['On my way', 'Running late']);
  });

  it("keep the text and store nothing after Android's back button", async () => {
    const { server, services } = await sendFirstMessage();

    act(() => services.appLifecycle.backPressed.emit());

    expect(screen.queryByText(firstRule)).toBeNull();
    expect(screen.getByLabelText('Message your team')).toHaveDisplayValue('On my way');
    expect(server.getRequests('acceptMessageRules')).toEqual([]);
  });

  it('show an error and send no message when the acceptance fails', async () => {
    const app = await sendFirstMessage();
    app.server.fail('acceptMessageRules', 'internal');

    await press('Accept and send');

    expect(screen.getAllByRole('alert')).not.toEqual([]);
    expect(getSentTexts(app)).toEqual([]);
  });

  it('send one message when the acceptance is repeated after a lost response', async () => {
    const app = await sendFirstMessage();
    app.server.hang('acceptMessageRules');
    await press('Accept and send');
    await advanceTimers(16_000);
    app.server.respond('acceptMessageRules', undefined);

    await press('Accept and send');

    expect(getSentTexts(app)).toEqual(['On my way']);
  });

  it('send no message when they are closed while the acceptance is pending', async () => {
    const app = await sendFirstMessage();
    app.server.respond(
      'acceptMessageRules',
      () => new Promise(resolve => setTimeout(() => resolve(undefined), 5_000)),
    );
    await press('Accept and send');

    await press('Close');
    await advanceTimers(5_000);

    expect(getSentTexts(app)).toEqual([]);
  });

  it('keep the text when its send fails after the acceptance', async () => {
    const { server } = await sendFirstMessage();
    server.fail('sendMessage', 'internal');

    await press('Accept and send');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not sent/);
    expect(screen.getByLabelText('Message your team')).toHaveDisplayValue('On my way');
  });

  it('open from the conversation list', async () => {
    await openConversations();

    await press(/^Rules for messages/);

    expect(screen.getByText(firstRule)).toBeVisible();
  });

  it("open from a conversation's menu", async () => {
    await openConversation();

    await press('More actions');
    await press('Rules for messages');

    expect(await screen.findByText(firstRule)).toBeVisible();
  });
});
