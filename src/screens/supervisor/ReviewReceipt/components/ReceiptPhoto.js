import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ZoomablePhoto from './ZoomablePhoto';
import Loaded from '../../../../components/Loaded';
import { useReceiptPhoto } from '../../../../state/receiptsToReview';
import { colors, radius, space } from '../../../../styles/theme';

const ReceiptPhoto = ({ receipt }) => {
  const { t } = useTranslation();
  const photoQuery = useReceiptPhoto(receipt.id);
  const label = t('scanning.photoOf', { name: receipt.riderName });

  return (
    <View style={styles.panel}>
      <Loaded queries={[photoQuery]}>{(uri) => <ZoomablePhoto uri={uri} label={label} />}</Loaded>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: '45%',
    marginHorizontal: space.l,
    marginVertical: space.s,
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
});

export default ReceiptPhoto;
