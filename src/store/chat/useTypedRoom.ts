import { blankRoom, typedRoom, type TypedRoom } from '#contract';

import { useTypedText } from './useTypedText';

/** The room of a consultation that is not yet started. Like its topic, it outlives the screen. */
export function useTypedRoom(): [room: TypedRoom, save: (room: TypedRoom | null) => void] {
  const [saved, save] = useTypedText('newConsultationRoom');
  return [
    saved ? typedRoom.catch(blankRoom).parse(JSON.parse(saved)) : blankRoom,
    (room) => save(room ? JSON.stringify(room) : ''),
  ];
}
