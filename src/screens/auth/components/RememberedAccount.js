import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { firstNameOf } from '../../../i18n/names';
import { forgetAccountAtom } from '../../../state/signIn/signOut';
import common from '../../../styles/common';
import { colors, radius, space } from '../../../styles/theme';

/** Whose account the fingerprint opens, and the way to take it off this phone. */
const RememberedAccount = ({ user }) => {
  const { t } = useTranslation();
  const forgetAccount = useSetAtom(forgetAccountAtom);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <View style={[common.wrap, styles.account]}>
      <Text variant="titleSmall">{firstNameOf(user.name)}</Text>
      <Button kind="text" label={t('auth.forgetPhone')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('auth.forgetTitle')}
          body={t('auth.forgetBody', { name: user.name })}
          label={t('auth.forget')}
          kind="danger"
          worksOffline
          onConfirm={forgetAccount}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  account: {
    justifyContent: 'space-between',
    paddingStart: space.l,
    borderRadius: radius.field,
    backgroundColor: colors.ground,
  },
});

export default RememberedAccount;
