import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readCoordinates, writeCoordinates } from '../../../../../domain/coordinates';
import TextField from '../../../../components/form/TextField';
import { useDevice } from '../../../../state/device';
import { radius } from '../../../../styles/theme';

/** A stop's place, pasted as text or tapped on the map. */
const PlaceField = ({ form, otherStops }) => {
  const { t } = useTranslation();
  const { isAvailable, PlaceMap } = useDevice().maps;
  const text = useWatch({ control: form.control, name: 'place' });
  const place = useMemo(() => readCoordinates(text), [text]);

  const pick = (picked) =>
    form.setValue('place', writeCoordinates(picked), { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <TextField
        form={form}
        name="place"
        label={t('admin.coordinates')}
        hint={t(isAvailable ? 'admin.tapOrPaste' : 'admin.paste')}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        leftToRight
      />
      {isAvailable && (
        <View style={styles.map}>
          <PlaceMap place={place} stops={otherStops} onPick={pick} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: 280, overflow: 'hidden', borderRadius: radius.panel },
});

export default PlaceField;
