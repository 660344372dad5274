export default {
  onChange: (listener) => {
    const report = () => listener(navigator.onLine);
    const listening = new AbortController();
    window.addEventListener('online', report, { signal: listening.signal });
    window.addEventListener('offline', report, { signal: listening.signal });
    report();
    return () => listening.abort();
  },
};
