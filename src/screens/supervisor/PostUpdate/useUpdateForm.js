import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { noticeSchema } from '../../../../domain/schemas/trips';
import { useCloseScreen } from '../../../components/form/useCloseScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useWrite } from '../../../state/api';
import { useDevice } from '../../../state/device';
import { useToast } from '../../../state/toast';

const firstValues = ({ lines, trips, about }) => {
  const trip = trips.find(({ id }) => id === about?.tripId);
  const onlyLineId = lines.length === 1 ? lines[0].id : null;
  const lineId = trip?.lineId ?? about?.lineId ?? onlyLineId;
  return { lineId, tripId: trip?.id ?? null, text: '', newTime: null };
};

/** The form, with the chosen line's trips and the chosen one of them. */
export const useUpdateForm = ({ lines, trips, about }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { system } = useDevice();
  const write = useWrite();
  const toast = useToast();
  const idsByContent = useRef({});

  // Sent again after a lost reply, an update notifies nobody twice. Once edited it is a new one.
  const post = async (notice) => {
    const content = JSON.stringify(notice);
    idsByContent.current[content] ??= system.newId();
    await write('POST /notices', { ...notice, id: idsByContent.current[content] });
    toast(t('trips.sent'));
    closeScreen();
  };

  const defaultValues = firstValues({ lines, trips, about });
  const form = useSchemaForm({ schema: noticeSchema, defaultValues, onSubmit: post });
  const { control, setValue } = form;
  const [lineId, tripId] = useWatch({ control, name: ['lineId', 'tripId'] });
  const lineTrips = trips.filter((each) => each.lineId === lineId);
  const trip = lineTrips.find(({ id }) => id === tripId);

  // A trip belongs to its line, and a new time to its trip.
  useEffect(() => {
    if (!trip) setValue('tripId', null);
  }, [trip, setValue]);
  useEffect(() => {
    setValue('newTime', null);
  }, [tripId, setValue]);

  return { form, lineTrips, trip };
};
