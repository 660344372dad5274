import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../components/Button';
import StateMessage from '../components/StateMessage';
import { useDevice } from '../state/device';
import { colors } from '../styles/theme';

const Crashed = () => {
  const { t } = useTranslation();
  const { system } = useDevice();

  return (
    <View style={styles.page}>
      <StateMessage icon="bus-alert" title={t('common.crashed')} body={t('common.crashedHint')}>
        <Button label={t('common.restart')} onPress={system.reload} />
      </StateMessage>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
});

export default Crashed;
