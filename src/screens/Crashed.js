import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../components/ActionButton';
import StateMessage from '../components/StateMessage';
import { restartAfterCrashAtom } from '../state/restartAfterCrash';
import { colors } from '../styles/theme';

const Crashed = () => {
  const { t } = useTranslation();
  const restart = useSetAtom(restartAfterCrashAtom);

  return (
    <View style={styles.page}>
      <StateMessage icon="bus-alert" title={t('common.crashed')} body={t('common.crashedHint')}>
        <ActionButton label={t('common.restart')} worksOffline onPress={restart} />
      </StateMessage>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
});

export default Crashed;
