import { useImperativeHandle, useRef, type Ref } from 'react';
import type { HostInstance, ScrollViewInstance, ScrollViewProps } from 'react-native';
import type { KeyboardScrollViewProps } from './types';

const roomForLabel = 40;
const roomForError = 56;

interface Measures {
  offset: number;
  viewHeight: number;
  field?: HostInstance;
  fieldHeight?: number;
}

/** The least scrolling that shows a field. Of one too tall to fit, it shows the end, where she types. */
function offsetShowing(top: number, bottom: number, { offset, viewHeight }: Measures): number {
  return Math.max(Math.min(offset, top - roomForLabel), bottom + roomForError - viewHeight, 0);
}

/** Adds to a scroll view's props, so that it follows the focus, and the keyboard as that shrinks it. */
export function useFieldInView({
  ref,
  ...props
}: KeyboardScrollViewProps): ScrollViewProps & { ref: Ref<ScrollViewInstance> } {
  const scroller = useRef<ScrollViewInstance>(null);
  const measures = useRef<Measures>({ offset: 0, viewHeight: Infinity });
  useImperativeHandle(ref, () => ({ scrollTo: (to) => scroller.current?.scrollTo(to) }), []);

  function showField(when: 'always' | 'ifResized'): void {
    const known = measures.current;
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    known.field?.measureLayout(content, (_left, top, _width, height) => {
      if (when === 'ifResized' && height === known.fieldHeight) return;
      known.fieldHeight = height;
      const y = offsetShowing(top, top + height, known);
      if (y !== known.offset) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return {
    ...props,
    ref: scroller,
    scrollEventThrottle: 16,
    onScroll(event) {
      measures.current.offset = event.nativeEvent.contentOffset.y;
      props.onScroll?.(event);
    },
    onLayout(event) {
      const { height } = event.nativeEvent.layout;
      const hasShrunk = height < measures.current.viewHeight;
      measures.current.viewHeight = height;
      if (hasShrunk) showField('always');
      props.onLayout?.(event);
    },
    onContentSizeChange(width, height) {
      showField('ifResized');
      props.onContentSizeChange?.(width, height);
    },
    onFocus({ target }) {
      measures.current.field = target as HostInstance;
      showField('always');
    },
    onBlur({ target }) {
      if (measures.current.field === target) measures.current.field = undefined;
    },
  };
}
