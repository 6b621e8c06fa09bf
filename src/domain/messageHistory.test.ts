import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildMessage, buildOwnMessage } from '@dev/fakeServer/fixtures/messages';

import { appendOlderPage, buildMessageRows, mergeLatestPage } from './messageHistory';

function buildPage(ids: number[], nextCursor?: string) {
  return { items: ids.map(id => buildMessage({ id: String(id) })), nextCursor };
}

describe('mergeLatestPage', () => {
  it('keeps the messages that are older than latestPage', () => {
    const history = mergeLatestPage(buildPage([5, 4, 3], 'before3'), buildPage([6, 5], 'before5'));

    expect(history).toEqual(buildPage([6, 5, 4, 3], 'before3'));
  });

  it('drops the history when messages may be missing in between', () => {
    const latestPage = buildPage([9, 8], 'before8');

    expect(mergeLatestPage(buildPage([5, 4], 'before4'), latestPage)).toEqual(latestPage);
  });

  it('drops a message that the latest page no longer contains', () => {
    expect(mergeLatestPage(buildPage([3, 2, 1]), buildPage([3, 2]))).toEqual(buildPage([3, 2]));
  });
});

describe('appendOlderPage', () => {
  it("continues at the page's cursor", () => {
    const history = appendOlderPage(
      buildPage([4], 'before4'),
      buildPage([3], 'before3'),
      'before4',
    );

    expect(history).toEqual(buildPage([4, 3], 'before3'));
  });

  it("keeps the history's `revision`", () => {
    const history = { ...buildPage([4], 'before4'), revision: 'first' };
    const page = { ...buildPage([3]), revision: 'second' };

    expect(appendOlderPage(history, page, 'before4').revision).toBe('first');
  });

  it('ignores a page that does not follow the history', () => {
    const history = buildPage([9], 'before9');

    expect(appendOlderPage(history, buildPage([3]), 'before4')).toBe(history);
  });
});

describe('buildMessageRows', () => {
  it('starts a group at each new author and each new day', () => {
    const oldestMessage = buildMessage({ createdAt: getLocalInstant('2027-03-10T23:59') });

    const rows = buildMessageRows([
      buildOwnMessage(),
      buildMessage(),
      buildMessage(),
      oldestMessage,
    ]);

    expect(rows).toMatchObject([
      { isFirstOfDay: true, isFirstOfGroup: true, message: oldestMessage },
      { isFirstOfDay: true, isFirstOfGroup: true },
      { isFirstOfDay: false, isFirstOfGroup: false },
      { isFirstOfDay: false, isFirstOfGroup: true },
    ]);
  });
});
