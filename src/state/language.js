import { atom } from 'jotai';

import { deviceAtom } from './device';
import { savedForPhone } from './saved';
import { showErrorAtom, toastAtom } from './toast';
import i18n from '../i18n';

const chosenLanguageAtom = savedForPhone('language', null);
const hasJustReloadedAtom = savedForPhone('hasJustReloaded', false);

export const languageAtom = atom((get) => {
  const phoneLanguage = get(deviceAtom).system.language === 'ar' ? 'ar' : 'en';
  return get(chosenLanguageAtom) ?? phoneLanguage;
});

const reloadInDirection = async (get, set) => {
  const { system } = get(deviceAtom);
  await set(hasJustReloadedAtom, true);
  system.setRightToLeft(get(languageAtom) === 'ar');
  await system.reload();
};

export const changeLanguageAtom = atom(null, async (get, set, language) => {
  await set(chosenLanguageAtom, language);
  await reloadInDirection(get, set);
});

/** At start. Some phones turn the layout only on a full restart, so it reloads once and then asks. */
export const applyLanguageAtom = atom(null, async (get, set) => {
  const language = get(languageAtom);
  await i18n.changeLanguage(language);
  const facesWrongWay = get(deviceAtom).system.isRightToLeft !== (language === 'ar');
  const showError = (error) => set(showErrorAtom, error);

  if (get(hasJustReloadedAtom)) {
    await set(hasJustReloadedAtom, false).catch(showError);
    if (facesWrongWay) set(toastAtom, i18n.t('common.restartForLanguage'));
  } else if (facesWrongWay) {
    await reloadInDirection(get, set).catch(showError);
  }
});
