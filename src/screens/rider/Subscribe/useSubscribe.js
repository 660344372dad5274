import { useNavigation } from '@react-navigation/native';

import { useWrite } from '../../../state/api';
import { useShowError } from '../../../state/toast';

const CHOOSING_SCREENS = ['Lines', 'LineDetail', 'Subscribe'];

/** Creates the subscription and moves on to its receipt, from where Back leads home. */
export const useSubscribe = () => {
  const navigation = useNavigation();
  const write = useWrite();
  const showError = useShowError();

  const create = async (values) => {
    try {
      const { id } = await write('POST /subscriptions', values);
      return id;
    } catch (error) {
      if (error.code !== 'already_subscribed') throw error;
      // An earlier try got through, and only its reply was lost.
      showError(error);
      return error.details.subscriptionId;
    }
  };

  return async (values) => {
    const upload = { name: 'UploadReceipt', params: { subscriptionId: await create(values) } };
    if (!navigation.isFocused()) return;
    const kept = navigation
      .getState()
      .routes.filter(({ name }) => !CHOOSING_SCREENS.includes(name));
    navigation.reset({ index: kept.length, routes: [...kept, upload] });
  };
};
