import { useState } from 'react';
import type { UsePublicPage } from './types';

export const usePublicPage: UsePublicPage = () => {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
};
