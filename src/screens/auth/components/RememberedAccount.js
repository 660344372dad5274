import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import AskFirstButton from '../../../components/AskFirstButton';
import { firstNameOf } from '../../../i18n/names';
import { forgetAccountAtom } from '../../../state/signIn/signOut';
import common from '../../../styles/common';
import { colors, radius, space } from '../../../styles/theme';

/** Whose account the fingerprint opens, and the way to take it off this phone. */
const RememberedAccount = ({ user }) => {
  const { t } = useTranslation();
  const forgetAccount = useSetAtom(forgetAccountAtom);

  return (
    <View style={[common.wrap, styles.account]}>
      <Text variant="titleSmall">{firstNameOf(user.name)}</Text>
      <AskFirstButton
        kind="text"
        label={t('auth.forgetPhone')}
        title={t('auth.forgetTitle')}
        body={t('auth.forgetBody', { name: user.name })}
        confirmLabel={t('auth.forget')}
        worksOffline
        onConfirm={forgetAccount}
      />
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
