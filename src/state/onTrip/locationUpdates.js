import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { useOwnTripId } from './ownSharing';
import { SECOND } from '../../../domain/time';
import i18n from '../../i18n';
import { deviceAtom } from '../device';
import { appStateAtom } from '../foreground';

const CHECK_INTERVAL = 5 * SECOND;

/** Why this phone gives no position: what `location.findProblem` says, or 'failed'. */
export const locationProblemAtom = atom(null);

const findProblem = (get) =>
  get(deviceAtom)
    .location.findProblem()
    .catch(() => 'failed');

/** Turns location updates on if the phone lets it, and records why not. It never prompts. */
const resumeUpdatesAtom = atom(null, async (get, set) => {
  const notice = { title: i18n.t('trips.notice.title'), body: i18n.t('trips.notice.body') };
  const problem = await findProblem(get);
  try {
    if (!problem) await get(deviceAtom).location.sharing.resume(notice);
    set(locationProblemAtom, problem);
  } catch {
    set(locationProblemAtom, 'failed');
  }
});

export const askForLocationAtom = atom(null, async (get, set) => {
  const { location, reportCrash } = get(deviceAtom);
  if (await findProblem(get)) await location.askPermission().catch(reportCrash);
  await set(resumeUpdatesAtom);
});

const followSettingsAtom = atom(null, async (get, set) => {
  if ((await findProblem(get)) !== get(locationProblemAtom)) await set(resumeUpdatesAtom);
});

/** During a trip, resumes updates at each return to the app and whenever a problem goes away. */
export const useLocationUpdates = () => {
  const tripId = useOwnTripId();
  const isActive = useAtomValue(appStateAtom) === 'active';
  const resumeUpdates = useSetAtom(resumeUpdatesAtom);
  const followSettings = useSetAtom(followSettingsAtom);

  useEffect(() => {
    if (!tripId || !isActive) return undefined;
    resumeUpdates();
    // Android's quick settings switch location on and off with no word to the app.
    const timer = setInterval(followSettings, CHECK_INTERVAL);
    return () => clearInterval(timer);
  }, [tripId, isActive, resumeUpdates, followSettings]);
};
