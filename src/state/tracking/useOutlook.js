import { lastHeardAt } from './mergeLive';
import { outlookFor } from './outlook';
import { SHARING_INTERVAL } from '../../../domain/position';
import { useNow } from '../clock';
import { useIsOffline } from '../connection';
import { useLiveLine } from '../live';

const CURRENT_FOR = 3 * SHARING_INTERVAL;
const NOTHING_KNOWN = { trips: [], coming: [], lead: null, next: null, isCurrent: false };

/** A stop's outlook, worked out again each second, with how far it can be trusted. */
export const useOutlook = (lineId, stopId) => {
  const { data: line, isPushed, errorUpdateCount } = useLiveLine(lineId);
  const isOffline = useIsOffline();
  const now = useNow();

  if (!line) {
    const stateOnline = errorUpdateCount > 0 ? 'failed' : 'loading';
    return { ...NOTHING_KNOWN, state: isOffline ? 'offline' : stateOnline, now, isOffline };
  }

  const heardAt = lastHeardAt(line);
  const isCurrent = !isOffline && (isPushed || now - heardAt <= CURRENT_FOR);
  return { ...outlookFor({ line, stopId, now, isCurrent }), now, isOffline, isCurrent, heardAt };
};
