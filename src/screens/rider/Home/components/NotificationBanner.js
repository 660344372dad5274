import { useAtomValue, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/ActionButton';
import Note from '../../../../components/Note';
import {
  changePermissionAtom,
  dismissBannerAtom,
  permissionAtom,
  useIsBannerDue,
} from '../../../../state/alerts/permission';

const NotificationBanner = () => {
  const { t } = useTranslation();
  const isDue = useIsBannerDue();
  const isBlocked = useAtomValue(permissionAtom) === 'blocked';
  const changePermission = useSetAtom(changePermissionAtom);
  const dismiss = useSetAtom(dismissBannerAtom);

  if (!isDue) return null;
  return (
    <Note icon="bell-ring-outline" title={t('alerts.bannerTitle')} text={t('alerts.bannerText')}>
      <ActionButton kind="text" label={t('alerts.later')} worksOffline onPress={dismiss} />
      <ActionButton
        label={isBlocked ? t('common.openSettings') : t('alerts.allow')}
        worksOffline
        onPress={changePermission}
      />
    </Note>
  );
};

export default NotificationBanner;
