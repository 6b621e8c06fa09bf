import { screen } from '@testing-library/react-native';

import { buildOwnMessage } from '@dev/fakeServer/fixtures/messages';
import { openConversation, sendText } from '@dev/testing/openConversation';
import { press } from '@dev/testing/TestApp';

describe('sending', () => {
  it('shows the saved message before the next poll', async () => {
    const { server } = await openConversation([]);
    server.respond('sendMessage', ({ body }) => buildOwnMessage(body));
    server.hang('listMessages');

    await sendText(' On my way ');

    expect(await screen.findByText('On my way')).toBeVisible();
  });

  it('clears the composer', async () => {
    const { server } = await openConversation([]);
    server.respond('sendMessage', ({ body }) => buildOwnMessage(body));

    await sendText(' On my way ');

    expect(screen.getByLabelText('Message your team')).toHaveDisplayValue('');
  });

  it('sends no blank text', async () => {
    const { server } = await openConversation();

    await sendText(' \n');

    expect(server.getRequests('sendMessage')).toEqual([]);
  });

  describe('after a failure', () => {
    async function openWithFailedSend() {
      const app = await openConversation();
      app.server.fail('sendMessage', 'internal');
      await sendText('On my way');
      return app;
    }

    it('keeps the text', async () => {
      await openWithFailedSend();

      expect(screen.getByRole('alert')).toHaveTextContent(/^Not sent/);
      expect(screen.getByLabelText('Message your team')).toHaveDisplayValue('On my way');
    });

    it.each([
      ['On my way', 1],
      ['Running late', 2],
    ])('sends "%s" with %d distinct ids in total', async (text, expectedIdCount) => {
      const { server } = await openWithFailedSend();

      await sendText(text);

      const ids = server.getRequests('sendMessage').map(({ body }) => body.id);
      expect(ids).toHaveLength(2);
      expect(new Set(ids).size).toBe(expectedIdCount);
    });

    it('sends the same text with a new id after another message', async () => {
      const { server } = await openWithFailedSend();
      server.respond('sendMessage', ({ body }) => buildOwnMessage(body));
      await sendText('Running late');

      await sendText('On my way');

      expect(new Set(server.getRequests('sendMessage').map(({ body }) => body.id)).size).toBe(3);
    });

    it('asks for confirmation before Back discards the text', async () => {
      const { services } = await openWithFailedSend();

      await press('Back');

      expect(services.dialogs.confirmations).toMatchObject([{ confirmLabel: 'Discard' }]);
    });
  });
});
