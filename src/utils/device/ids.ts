import uuid from 'react-native-uuid';

/** A UUID that makes a retry recognisable. It is not random enough to be a secret. */
export function newId(): string {
  return uuid.v4();
}
