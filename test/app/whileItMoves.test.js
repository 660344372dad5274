import { SECOND } from '../../domain/time';
import { whileItMoves } from '../../src/api/whileItMoves';

jest.useFakeTimers();

const startTransfer = () => {
  const request = jest.fn(() => new Promise(() => {}));
  whileItMoves(request);
  return request.mock.lastCall[0];
};

test.each(['onUploadProgress', 'onDownloadProgress'])(
  'a photo may take over 15 s while %s is called',
  (reportProgress) => {
    const transfer = startTransfer();

    jest.advanceTimersByTime(14 * SECOND);
    transfer[reportProgress]();
    jest.advanceTimersByTime(14 * SECOND);

    expect(transfer.signal.aborted).toBe(false);
  }
);

test('a photo is given up after 15 s with no progress', () => {
  const transfer = startTransfer();

  jest.advanceTimersByTime(15 * SECOND);

  expect(transfer.signal.aborted).toBe(true);
});
