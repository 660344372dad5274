import { atom } from 'jotai';
import { atomWithDefault } from 'jotai/utils';

import { deviceAtom } from './device';

/** 'active', 'background', or iOS's 'inactive' under a system prompt or the app switcher. */
export const appStateAtom = atomWithDefault((get) => get(deviceAtom).system.getAppState());

export const isForegroundAtom = atom((get) => get(appStateAtom) !== 'background');
