import { useTranslation } from 'react-i18next';

import Note from '../../../../components/Note';
import { useLine } from '../../../../state/lines';

/** What a rider should know first: that the line takes no renewal, or why the last receipt failed. */
const BeforePaying = ({ subscription: { lineId, endAt, receipts } }) => {
  const { t } = useTranslation();
  const { data: line } = useLine(lineId);
  const isRenewal = endAt !== null;
  const reason = receipts[0]?.reason;

  if (isRenewal && line?.active === false) return <Note tone="bad" text={t('rider.noRenewals')} />;
  return reason ? <Note tone="bad" text={t('rider.steps.reupload', { reason })} /> : null;
};

export default BeforePaying;
