import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { beginTransition } from '../../utils/device/transitions';
import { dialogStack, type Layer } from './dialogStack';

const LayerContext = createContext<Layer | undefined>(undefined);

/** Holds a Modal back until iOS can present it. It stays where it is written, with its contexts. */
export function DialogTurn({ children }: PropsWithChildren): ReactNode {
  const [layer] = useState<Layer>({ outer: useContext(LayerContext) });
  const isPresented = useSyncExternalStore(dialogStack.subscribe, () =>
    dialogStack.isPresented(layer),
  );
  // iOS starts at the commit, however long the render took. This comes before the effect below, so
  // that whoever is next finds this dialog leaving.
  useLayoutEffect(() => {
    if (!isPresented) return undefined;
    beginTransition('dialog');
    return () => beginTransition('dialog');
  }, [isPresented]);
  useLayoutEffect(() => dialogStack.open(layer), [layer]);
  return isPresented && <LayerContext value={layer}>{children}</LayerContext>;
}
