import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/Button';
import DateTimeField from '../../../../components/form/DateTimeField';

const NewTimeField = ({ form, trip }) => {
  const { t } = useTranslation();
  const newTime = useWatch({ control: form.control, name: 'newTime' });

  return (
    <View>
      <DateTimeField
        form={form}
        name="newTime"
        mode="time"
        label={t('trips.newTime')}
        hint={t('trips.newTimeHint')}
      />
      {newTime && (
        <Button
          kind="text"
          icon="restore"
          label={t('trips.keepTime', { time: trip.departAt })}
          onPress={() => form.setValue('newTime', null, { shouldDirty: true })}
          style={styles.keep}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  keep: { alignSelf: 'flex-start' },
});

export default NewTimeField;
