import { useTranslation } from 'react-i18next';

import LineBadge from '../../../../components/LineBadge';
import Row from '../../../../components/Row';
import Tag from '../../../../components/Tag';
import { describeMismatch } from '../../../../i18n/describeMismatch';
import { formatMoney } from '../../../../i18n/format';

const PendingReceiptRow = ({ receipt, onPress }) => {
  const { t } = useTranslation();
  const { riderName, line, amount, currency, planKind } = receipt;
  const plan = t(`common.planKinds.${planKind}`);
  const mismatch = describeMismatch(receipt);

  return (
    <Row
      title={riderName}
      description={`${formatMoney(amount, currency)} · ${plan}`}
      start={<LineBadge line={line} />}
      end={mismatch ? <Tag tone="bad" label={mismatch} /> : undefined}
      onPress={onPress}
    />
  );
};

export default PendingReceiptRow;
