// The package's index would bring in two hash functions as well.
import { v4 } from 'react-native-uuid/dist/v4';

/** A UUID that makes a retry recognisable. It is not random enough to be a secret. */
export function newId(): string {
  return v4();
}
