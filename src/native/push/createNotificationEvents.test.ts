import '@dev/testing/native/stubNativeModules';

import { EventType } from '@notifee/react-native';

import { createNotificationEvents } from './createNotificationEvents';

const target = { type: 'match', id: '0b0e7a52-6a0c-4c5e-9d53-0c7d3f1a9e11' };
const notification = { id: 'notification-1', data: target };
const pressEvent = { type: EventType.PRESS, detail: { notification } };
const deliveredEvent = { type: EventType.DELIVERED, detail: { notification } };

function setUpEvents(initialNotification: object | null = null) {
  const library = {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    getInitialNotification: jest.fn().mockResolvedValue(initialNotification),
  };
  const onForegroundChange = jest.fn();
  return {
    library,
    events: createNotificationEvents(library, { onForegroundChange }),
    setForeground: onForegroundChange.mock.calls[0][0],
    emitInForeground: library.onForegroundEvent.mock.calls[0][0],
    emitInBackground: library.onBackgroundEvent.mock.calls[0][0],
    listener: jest.fn(),
  };
}

describe('createNotificationEvents', () => {
  it('reports a tap in the foreground', () => {
    const { events, emitInForeground, listener } = setUpEvents();
    events.onOpen(listener);

    emitInForeground(pressEvent);

    expect(listener.mock.calls).toEqual([[target]]);
  });

  it('buffers a tap until a listener subscribes', async () => {
    const { events, emitInBackground, listener } = setUpEvents();
    await emitInBackground(pressEvent);

    events.onOpen(listener);

    expect(listener.mock.calls).toEqual([[target]]);
  });

  it('reports the notification that launched the app', async () => {
    const { events, listener } = setUpEvents({ notification });

    events.onOpen(listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[target]]);
  });

  it('reports a tap once when it is also the initial notification', async () => {
    const { events, emitInBackground, listener } = setUpEvents({ notification });
    await emitInBackground(pressEvent);

    events.onOpen(listener);
    await jest.runAllTimersAsync();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports an initial notification that was set while the app ran', async () => {
    const { library, events, setForeground, listener } = setUpEvents();
    events.onOpen(listener);
    library.getInitialNotification.mockResolvedValue({ notification });

    setForeground(true);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[target]]);
  });

  it('does not repeat the initial notification on a return to the foreground', async () => {
    const { events, setForeground, listener } = setUpEvents({ notification });
    events.onOpen(listener);

    setForeground(true);
    await jest.runAllTimersAsync();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not replay a tap to a later listener', () => {
    const { events, emitInForeground, listener } = setUpEvents();
    emitInForeground(pressEvent);
    const unsubscribe = events.onOpen(jest.fn());
    unsubscribe();

    events.onOpen(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a tap with an unknown target type', () => {
    const { events, emitInForeground, listener } = setUpEvents();
    events.onOpen(listener);
    const data = { ...target, type: 'poll' };

    emitInForeground({ ...pressEvent, detail: { notification: { ...notification, data } } });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a delivery only in the foreground', async () => {
    const { events, emitInForeground, emitInBackground, listener } = setUpEvents();
    events.onReceive(listener);

    await emitInBackground(deliveredEvent);
    emitInForeground(deliveredEvent);

    expect(listener.mock.calls).toEqual([[target]]);
  });
});
