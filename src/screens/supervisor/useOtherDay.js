import { formatDay } from '../../i18n/format';
import { useToday } from '../../state/clock';

/** Names a trip's day unless it is today: near midnight, or with no signal, a list holds others. */
export const useOtherDay = () => {
  const today = useToday();
  return (trip) => (trip.date === today ? null : formatDay(trip.date));
};
