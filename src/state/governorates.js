import { useAtomValue } from 'jotai';
import { useCallback } from 'react';

import { languageAtom } from './language';
import { useList } from './queries';
import { useUser } from './user';

/** Each governorate gains a `name` in the app's language, and they are sorted by it. */
export const useGovernorates = () => {
  const language = useAtomValue(languageAtom);
  const select = useCallback(
    ({ items }) =>
      items
        .map((item) => ({ ...item, name: language === 'ar' ? item.nameAr : item.nameEn }))
        .sort((first, second) => first.name.localeCompare(second.name, language)),
    [language]
  );
  return useList('/governorates', { select });
};

export const useOwnGovernorate = () => {
  const { governorateId } = useUser();
  return useGovernorates().data?.find(({ id }) => id === governorateId);
};
