import { useEffect, useRef, useState } from 'react';

import { useShowError } from './toast';

/** Holds why a try failed. If its form or dialog was closed meanwhile, a toast says it instead. */
export const useFailure = () => {
  const showError = useShowError();
  const [failure, setFailure] = useState(null);
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  return [failure, (error) => (isOpen.current ? setFailure(error) : showError(error))];
};
