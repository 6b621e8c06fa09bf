import type { Unsubscribe } from '@domain/services/deviceServices';

/** Returns one function that ends all `subscriptions`. */
export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
