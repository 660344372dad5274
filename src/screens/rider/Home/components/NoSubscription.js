import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import BusAtStop from './BusAtStop';
import Button from '../../../../components/Button';
import Panel from '../../../../components/Panel';
import common from '../../../../styles/common';
import { space } from '../../../../styles/theme';

const NoSubscription = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Panel holdsRows>
      <BusAtStop />
      <View style={styles.body}>
        <View>
          <Text variant="titleMedium">{t('rider.noSubscription')}</Text>
          <Text variant="bodyMedium" style={common.muted}>
            {t('rider.noSubscriptionHint')}
          </Text>
        </View>
        <Button label={t('rider.browseLines')} onPress={() => navigation.navigate('Lines')} />
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  body: { gap: space.l, padding: space.l },
});

export default NoSubscription;
