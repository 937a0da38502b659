import { useRef, type Dispatch, type SetStateAction } from 'react';
import { useWindowDimensions, type GestureResponderEvent, type ViewProps } from 'react-native';
import { followFingers, type Point, type Zoom } from './photoZoom';

/**
 * Pinching and dragging for a view that fills the window. It uses the responder system, which
 * phones and browsers share, and which needs no root view of its own inside a Modal.
 */
export function usePinch(zoom: Zoom, setZoom: Dispatch<SetStateAction<Zoom>>): ViewProps {
  const window = useWindowDimensions();
  const fingers = useRef<Point[]>([]);

  const fingersOf = ({ nativeEvent }: GestureResponderEvent): Point[] =>
    nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - window.width / 2,
      y: pageY - window.height / 2,
    }));
  const isMine = (event: GestureResponderEvent): boolean =>
    zoom.scale > 1 || fingersOf(event).length > 1;
  const regrip = (event: GestureResponderEvent): void => void (fingers.current = fingersOf(event));

  return {
    onStartShouldSetResponderCapture: isMine,
    onMoveShouldSetResponderCapture: isMine,
    onResponderTerminationRequest: () => false,
    onResponderGrant: regrip,
    onResponderStart: regrip,
    onResponderEnd: regrip,
    onResponderMove(event) {
      const before = fingers.current;
      const now = (fingers.current = fingersOf(event));
      setZoom((current) => followFingers(current, before, now, window));
    },
  };
}
