import { useTranslation } from 'react-i18next';

import { useUser } from '../state/user';

/** Names a line's direction as this organization would: "To campus" or "To work". */
export const useDirectionName = () => {
  const { t } = useTranslation();
  const { organization } = useUser();
  return (direction) => t(`common.directions.${organization.type}.${direction}`);
};
