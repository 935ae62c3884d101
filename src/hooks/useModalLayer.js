import {createContext, useContext, useEffect} from 'react';

export const ModalCountContext = createContext(null);

/** Hides the enclosing ModalBackground from screen readers while `isOpen`. */
export const useModalLayer = isOpen => {
  const setModalCount = useContext(ModalCountContext);
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [isOpen, setModalCount]);
};
