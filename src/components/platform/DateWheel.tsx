import type { DateWheelProps } from './types';

/** Only Android has the wheel: its library is reported to crash iOS at launch, and has no web form. */
export function DateWheel(_props: DateWheelProps): null {
  return null;
}
