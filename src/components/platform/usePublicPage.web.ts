import { useSyncExternalStore } from 'react';
import type { UsePublicPage } from './types';

const openedByApp = 'publicPage';

function watchAddress(onChange: () => void): () => void {
  window.addEventListener('popstate', onChange);
  return () => window.removeEventListener('popstate', onChange);
}

/** A browser announces only the changes of address that it makes itself. */
const announce = (): void => void window.dispatchEvent(new PopStateEvent('popstate'));

export const usePublicPage: UsePublicPage = (path) => {
  const address = import.meta.env.BASE_URL + path;
  return {
    isOpen: useSyncExternalStore(watchAddress, () => window.location.pathname === address),
    open() {
      window.history.pushState(openedByApp, '', address);
      announce();
    },
    close() {
      // Going back restores the link that she came by, which is followed after sign-in.
      if (window.history.state === openedByApp) return window.history.back();
      window.history.replaceState(null, '', import.meta.env.BASE_URL);
      announce();
    },
  };
};
