import i18n from '.';
import { timeAt } from '../../domain/time';

/** A scan's result in words, such as "Already boarded at 07:03". */
export const describeScan = ({ result, boardedAt }, utcOffsetMinutes) =>
  i18n.t(`scanning.results.${result}`, { time: boardedAt && timeAt(boardedAt, utcOffsetMinutes) });
