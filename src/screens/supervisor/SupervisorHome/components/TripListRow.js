import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FinishedTrip from './FinishedTrip';
import OpenTrip from './OpenTrip';
import SectionTitle from '../../../../components/SectionTitle';
import { space } from '../../../../styles/theme';

const TripListRow = ({ row: { key, kind, trip } }) => {
  const { t } = useTranslation();

  if (kind === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionTitle>{t(`trips.groups.${key}`)}</SectionTitle>
      </View>
    );
  }
  return (
    <View style={styles.trip}>
      {kind === 'over' ? <FinishedTrip trip={trip} /> : <OpenTrip trip={trip} />}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: space.l },
  trip: { paddingTop: space.s },
});

export default TripListRow;
