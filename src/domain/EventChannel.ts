import { logError } from './errorLog';
import type { Unsubscribe } from './services/deviceServices';

/** Delivers one kind of event to its listeners. */
export class EventChannel<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** A listener's exception is logged, and reaches neither the caller nor the other listeners. */
  emit(event: Event): void {
    for (const listener of this.listeners) {
      try {
        listener(event);
      } catch (error) {
        logError('An EventChannel listener threw an exception', error);
      }
    }
  }
}
