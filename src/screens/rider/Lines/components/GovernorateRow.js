import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import Panel from '../../../../components/Panel';
import Row from '../../../../components/Row';
import { useOwnGovernorate } from '../../../../state/governorates';
import { colors, space } from '../../../../styles/theme';

const GovernorateRow = ({ onChange }) => {
  const { t } = useTranslation();
  const governorate = useOwnGovernorate();

  return (
    <Panel holdsRows style={styles.panel}>
      <Row
        icon="map-marker-outline"
        title={governorate?.name ?? t('rider.governorate')}
        aria-label={t('rider.changeGovernorate')}
        aria-valuetext={governorate?.name}
        end={
          <Text variant="labelLarge" style={styles.change}>
            {t('rider.change')}
          </Text>
        }
        onPress={onChange}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { marginHorizontal: space.l, marginVertical: space.s, backgroundColor: colors.paleTeal },
  change: { color: colors.teal },
});

export default GovernorateRow;
