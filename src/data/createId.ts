import uuid from 'react-native-uuid';

/** Returns an id for a row that the app creates, so that a retried request creates it once. */
export function createId(): string {
  return uuid.v4();
}
