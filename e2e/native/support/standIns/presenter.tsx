import { createContext, createElement, useContext, useLayoutEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** A view controller, which presents one other at a time. */
interface Controller {
  presented?: Controller;
}

/** Without an animation a transition still ends on a later turn of the main loop. */
const instantMs = 1;
const animatedMs = 350;
/** After a stall, Node can run the app's longer timer before this one. UIKit would not have waited. */
const lateByMs = 50;

const nowMs = () => process.uptime() * 1000;

const newScreen = () => ({
  root: {} as Controller,
  transitions: new Set<{ what: string; overBy: number }>(),
});
let screen = newScreen();

function startTransition(what: string, ms: number): void {
  const { transitions } = screen;
  const transition = { what, overBy: nowMs() + ms + lateByMs };
  transitions.add(transition);
  setTimeout(() => transitions.delete(transition), ms);
}

/** UIKit logs a warning and does nothing, while React Native goes on as if it had been obeyed. */
function refuse(action: string, obstacle: string | undefined): void {
  if (obstacle) console.error(`iOS would not ${action} while ${obstacle}`);
}

const transitionsNow = (): string[] =>
  [...screen.transitions].filter(({ overBy }) => nowMs() < overBy).map(({ what }) => what);

/** How iOS presents one thing over another. Android gives each a window, and refuses none. */
export const presenter = {
  /** Runs a picker or a share sheet. Its answer comes while it is still sliding away. */
  async showSheet<Answer>(answer: () => Promise<Answer>): Promise<Answer> {
    if (Platform.OS !== 'ios') return answer();
    refuse('present a sheet', transitionsNow()[0]);
    try {
      return await answer();
    } finally {
      startTransition('a sheet is leaving', animatedMs);
    }
  },
  reset(): void {
    screen = newScreen();
  },
};

const ControllerContext = createContext<Controller | undefined>(undefined);

function Modal({ children, ...props }: ModalProps): ReactElement {
  const outer = useContext(ControllerContext);
  const [controller] = useState<Controller>({});
  const [name] = useState(`"${props['aria-label']}"`);
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const parent = outer ?? screen.root;
    refuse(`present ${name}`, parent.presented ? 'another is presented' : transitionsNow()[0]);
    parent.presented = controller;
    startTransition(`${name} is arriving`, instantMs);
    return () => {
      refuse(
        `dismiss ${name}`,
        transitionsNow().find((what) => what.startsWith('a sheet')),
      );
      parent.presented = undefined;
      startTransition(`${name} is leaving`, instantMs);
    };
  }, [outer, controller, name]);
  return createElement(
    'Modal',
    props,
    <ControllerContext value={controller}>{children}</ControllerContext>,
  );
}

export const presenterModules = {
  'react-native/Libraries/Modal/Modal': () => ({ default: Modal }),
};
