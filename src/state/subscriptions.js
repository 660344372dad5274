import { useNow } from './clock';
import { useList } from './queries';
import { useUser } from './user';
import { dateAt, MINUTE } from '../../domain/time';

// The boarding pass is in this list, so it stays on the phone however long there is no signal.
export const useSubscriptions = (options) =>
  useList('/subscriptions', { meta: { savedFor: Infinity }, ...options });

/** The organization's date, by which a subscription is judged. */
export const useToday = () => dateAt(useNow(MINUTE), useUser().organization.utcOffsetMinutes);
