import { useEffect } from 'react';

/** Calls `onTransfer` with the DataTransfer of whatever is pasted or dropped on the page. */
export const usePasteAndDrop = (onTransfer) => {
  useEffect(() => {
    const listening = new AbortController();
    const listen = (name, handle) =>
      document.addEventListener(name, handle, { signal: listening.signal });

    listen('paste', (event) => onTransfer(event.clipboardData));
    listen('dragover', (event) => event.preventDefault());
    listen('drop', (event) => {
      event.preventDefault();
      onTransfer(event.dataTransfer);
    });
    return () => listening.abort();
  }, [onTransfer]);
};
