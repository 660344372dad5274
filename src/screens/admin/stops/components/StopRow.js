import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../../components/IconButton';
import Row from '../../../../components/Row';
import common from '../../../../styles/common';

const MOVES = [
  { step: -1, icon: 'arrow-up', label: 'admin.moveEarlier' },
  { step: 1, icon: 'arrow-down', label: 'admin.moveLater' },
];

const StopRow = ({ stop, canMoveBy, onMoveBy, onPress }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Row
        title={stop.name}
        description={t('admin.afterDeparture', { count: stop.scheduledOffsetMin })}
        end={null}
        onPress={onPress}
        style={common.fill}
      />
      {MOVES.map(({ step, icon, label }) => (
        <IconButton
          key={step}
          icon={icon}
          label={t(label, { name: stop.name })}
          disabled={!canMoveBy(step)}
          onPress={() => onMoveBy(step)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});

export default StopRow;
