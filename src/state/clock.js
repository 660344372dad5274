import { atom, useAtomValue } from 'jotai';
import { useCallback, useSyncExternalStore } from 'react';

import { isForegroundAtom } from './foreground';
import { savedForPhone } from './saved';
import { showErrorAtom } from './toast';
import { useUser } from './user';
import { dateAt, MINUTE, SECOND } from '../../domain/time';

const clockOffsetAtom = savedForPhone('clockOffset', 0);

/** The server's time in milliseconds, however wrong the phone's clock is. */
export const serverNow = (get) => Date.now() + get(clockOffsetAtom);

/** The server read its clock between `sentAt` and now. The offset moves only to fit that. */
export const learnServerTimeAtom = atom(null, (get, set, serverTime, sentAt) => {
  const least = Date.parse(serverTime) - Date.now();
  const most = Date.parse(serverTime) - sentAt;
  const known = get(clockOffsetAtom);
  const offset = Math.min(Math.max(known, least), most);
  if (Math.abs(offset - known) < SECOND) return;
  set(clockOffsetAtom, offset).catch((error) => set(showErrorAtom, error));
});

const phoneSecond = () => Math.floor(Date.now() / SECOND) * SECOND;

/** The server's time, drawn again at each interval and when the app comes back. */
export const useNow = (interval = SECOND) => {
  const offset = useAtomValue(clockOffsetAtom);
  const isForeground = useAtomValue(isForegroundAtom);

  const subscribe = useCallback(
    (onTick) => {
      const timer = isForeground ? setInterval(onTick, interval) : undefined;
      return () => clearInterval(timer);
    },
    [interval, isForeground]
  );

  return useSyncExternalStore(subscribe, phoneSecond) + offset;
};

/** The organization's date. */
export const useToday = () => dateAt(useNow(MINUTE), useUser().organization.utcOffsetMinutes);
