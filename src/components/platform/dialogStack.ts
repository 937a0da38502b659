import { beginTransition, isInTransition, transitionsEnd } from '../../utils/device/transitions';

/** An open dialog, with the one that it is written inside. */
export interface Layer {
  outer: Layer | undefined;
}

let opened: Layer[] = [];
let presented: Layer[] = [];
const listeners = new Set<() => void>();

const withOuter = (layer: Layer | undefined): Layer[] =>
  layer ? [...withOuter(layer.outer), layer] : [];

/** Dismisses what is in the newest dialog's way, or else presents the next that it needs. */
function step(): void {
  if (isInTransition()) return void transitionsEnd().then(step);
  const goal = withOuter(opened.at(-1));
  const staying = presented.filter((layer) => goal.includes(layer));
  const next = staying.length < presented.length ? staying : goal.slice(0, staying.length + 1);
  if (next.length === presented.length) return;

  presented = next;
  beginTransition('dialog');
  listeners.forEach((listener) => listener());
  step();
}

/** iOS shows one chain of dialogs, so an older one beside the newest steps aside until that closes. */
export const dialogStack = {
  /** Gives the way to close it. */
  open(layer: Layer): () => void {
    opened.push(layer);
    step();
    return () => {
      opened = opened.filter((other) => other !== layer);
      presented = presented.filter((other) => other !== layer);
      step();
    };
  },
  isPresented: (layer: Layer): boolean => presented.includes(layer),
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
