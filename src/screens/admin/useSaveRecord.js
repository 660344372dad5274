import { useRef } from 'react';

import { useWrite } from '../../state/api';
import { useDevice } from '../../state/device';

/** Saves a form's values to `record` under `editAt`, or without one adds them at `addAt`. */
export const useSaveRecord = ({ record, addAt, editAt }) => {
  const write = useWrite();
  const { system } = useDevice();
  const newId = useRef(null);

  const edit = (id, values) => write(`PATCH ${editAt}/${id}`, values);

  // Every try has the same id, so one whose reply was lost adds no twin. The server then keeps
  // that try's values, so a later try sends its own as an edit too.
  const add = async (values) => {
    const isFirstTry = newId.current === null;
    newId.current ??= system.newId();
    const added = await write(`POST ${addAt}`, { ...values, id: newId.current });
    return isFirstTry ? added : edit(added.id, values);
  };

  return (values) => (record ? edit(record.id, values) : add(values));
};
