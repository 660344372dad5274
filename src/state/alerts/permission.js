import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { DAY, MINUTE } from '../../../domain/time';
import { serverNow, useNow } from '../clock';
import { deviceAtom, useDevice } from '../device';
import { appStateAtom } from '../foreground';
import { savedForAccount } from '../saved';

const BANNER_RETURNS_AFTER = 7 * DAY;

const bannerDismissedAtAtom = savedForAccount('bannerDismissedAt', 0);

/** What the device's `getPermission` last said, or null until it has. */
export const permissionAtom = atom(null);

const readPermissionAtom = atom(null, async (get, set) =>
  set(permissionAtom, await get(deviceAtom).notifications.getPermission())
);

/** Asks while the system still lets the app ask. After that, only its settings can change it. */
export const changePermissionAtom = atom(null, async (get, set) => {
  const { notifications, system } = get(deviceAtom);
  if (get(permissionAtom) === 'notAllowed') await notifications.askPermission();
  else await system.openSettings();
  await set(readPermissionAtom);
});

/** Reads the permission whenever the app comes back, which may be from the settings. */
export const usePermissionWatch = () => {
  const { reportCrash } = useDevice();
  const appState = useAtomValue(appStateAtom);
  const readPermission = useSetAtom(readPermissionAtom);

  useEffect(() => {
    if (appState !== 'background') readPermission().catch(reportCrash);
  }, [appState, readPermission, reportCrash]);
};

export const dismissBannerAtom = atom(null, (get, set) =>
  set(bannerDismissedAtAtom, serverNow(get))
);

export const useIsBannerDue = () => {
  const permission = useAtomValue(permissionAtom);
  const dismissedAt = useAtomValue(bannerDismissedAtAtom);
  const now = useNow(MINUTE);
  const isOff = permission === 'notAllowed' || permission === 'blocked';
  return isOff && now - dismissedAt >= BANNER_RETURNS_AFTER;
};
