import { lastHeardAt } from './mergeLive';
import { outlookFor } from './outlook';
import { SHARING_INTERVAL } from '../../../domain/position';
import { useNow } from '../clock';
import { useIsOffline } from '../connection';
import { useLiveLine } from './liveLine';

const CURRENT_FOR = 3 * SHARING_INTERVAL;
const NOTHING_KNOWN = { trips: [], coming: [], lead: null, next: null };

const whyUnknown = ({ isOffline, hasFailed }) => {
  if (isOffline) return 'offline';
  return hasFailed ? 'failed' : 'loading';
};

/** A stop's outlook, worked out again each second, with how far it can be trusted. */
export const useOutlook = (lineId, stopId) => {
  const { data: line, isPushed, isError, errorUpdateCount } = useLiveLine(lineId);
  const isOffline = useIsOffline();
  const now = useNow();

  // A query with no data forgets its error each time that it tries again.
  const hasFailed = line ? isError : errorUpdateCount > 0;
  const heardAt = line ? lastHeardAt(line) : 0;
  const isCurrent = !isOffline && (isPushed || now - heardAt <= CURRENT_FOR);
  const needsRetry = hasFailed && !isCurrent;

  const outlook = line
    ? outlookFor({ line, stopId, now, isCurrent })
    : { ...NOTHING_KNOWN, state: whyUnknown({ isOffline, hasFailed }) };
  return { ...outlook, now, heardAt, isOffline, isCurrent, needsRetry };
};
