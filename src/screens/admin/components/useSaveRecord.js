import { useState } from 'react';

import { useWrite } from '../../../state/api';
import { useDevice } from '../../../state/device';

/** Saves a form's values to `record` under `editAt`, or without one adds them at `addAt`. */
export const useSaveRecord = ({ record, addAt, editAt }) => {
  const write = useWrite();
  // One id for every try, so that a try whose reply was lost adds no twin.
  const [newId] = useState(useDevice().system.newId);

  return (values) =>
    record
      ? write(`PATCH ${editAt}/${record.id}`, values)
      : write(`POST ${addAt}`, { ...values, id: newId });
};
