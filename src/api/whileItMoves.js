import { REQUEST_TIMEOUT } from './linkToServer';

/**
 * Runs `request(options)` so that it times out only when nothing has moved for the usual time.
 * Android holds a whole call to axios's timeout, and on a weak signal a photo takes longer.
 */
export const whileItMoves = (request) => {
  const stall = new AbortController();
  let timer;
  const waitAfresh = () => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), REQUEST_TIMEOUT);
  };

  waitAfresh();
  return request({
    timeout: 0,
    signal: stall.signal,
    onUploadProgress: waitAfresh,
    onDownloadProgress: waitAfresh,
  }).finally(() => clearTimeout(timer));
};
