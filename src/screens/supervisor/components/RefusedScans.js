import { useAtomValue, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Note from '../../../components/Note';
import { describeScan } from '../../../i18n/describeScan';
import { dismissRefusedAtom, scanLogAtom } from '../../../state/scanning/scanQueue';
import { useUser } from '../../../state/user';

/** The riders whom this phone let on and the server then refused. */
const RefusedScans = () => {
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useUser().organization;
  const { refused } = useAtomValue(scanLogAtom);
  const dismiss = useSetAtom(dismissRefusedAtom);
  if (refused.length === 0) return null;

  const lines = refused.map((scan) => `${scan.riderName}: ${describeScan(scan, utcOffsetMinutes)}`);
  return (
    <Note
      tone="bad"
      icon="account-alert-outline"
      title={t('scanning.refused', { count: refused.length })}
      text={lines.join('\n')}>
      <Button kind="danger" label={t('scanning.dismiss')} onPress={dismiss} />
    </Note>
  );
};

export default RefusedScans;
