import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SelectField from '../../../../components/form/SelectField';

const toOption = ({ id, name }) => ({ value: id, title: name });

/** The pickup, and a drop-off among the stops that follow it. */
const StopFields = ({ form, stops }) => {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const { pickupStopId, dropStopId } = useWatch({ control });

  const pickup = stops.find(({ id }) => id === pickupStopId) ?? stops[0];
  const laterStops = stops.filter(({ order }) => order > pickup.order);
  const isDropOffBehind = dropStopId !== '' && !laterStops.some(({ id }) => id === dropStopId);

  useEffect(() => {
    if (isDropOffBehind) setValue('dropStopId', '');
  }, [isDropOffBehind, setValue]);

  return (
    <>
      <SelectField
        form={form}
        name="pickupStopId"
        label={t('rider.pickupStop')}
        options={stops.slice(0, -1).map(toOption)}
      />
      <SelectField
        form={form}
        name="dropStopId"
        label={t('rider.dropStop')}
        options={laterStops.map(toOption)}
      />
    </>
  );
};

export default StopFields;
