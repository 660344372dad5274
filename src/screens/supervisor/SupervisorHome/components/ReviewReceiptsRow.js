import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '../../../../components/Row';
import { useReceiptsToReview } from '../../../../state/receiptsToReview';

const ReviewReceiptsRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: receipts, hasNextPage } = useReceiptsToReview();

  const describeWaiting = () => {
    if (receipts.length === 0) return t('scanning.noReceipts');
    const number = hasNextPage ? `${receipts.length}+` : receipts.length;
    return t('scanning.receiptsWaiting', { number });
  };

  return (
    <Row
      icon="receipt-text-check-outline"
      title={t('scanning.reviewReceipts')}
      description={receipts && describeWaiting()}
      onPress={() => navigation.navigate('ReviewReceipts')}
    />
  );
};

export default ReviewReceiptsRow;
