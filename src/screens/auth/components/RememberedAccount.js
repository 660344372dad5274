import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import FingerprintButton from './FingerprintButton';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Panel from '../../../components/Panel';
import { useFingerprintSignIn } from '../../../state/signIn/fingerprintSignIn';
import { forgetAccountAtom } from '../../../state/signIn/signOut';
import common from '../../../styles/common';
import { colors, space } from '../../../styles/theme';

const RememberedAccount = ({ user }) => {
  const { t } = useTranslation();
  const fingerprint = useFingerprintSignIn();
  const forgetAccount = useSetAtom(forgetAccountAtom);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Panel style={styles.panel}>
      <Text variant="titleMedium" style={common.centered}>
        {user.name}
      </Text>
      <FingerprintButton {...fingerprint} />
      <Button kind="text" label={t('auth.forgetPhone')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('auth.forgetTitle')}
          body={t('auth.forgetBody', { name: user.name })}
          label={t('auth.forget')}
          kind="danger"
          worksOffline
          onConfirm={() => forgetAccount()}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: space.s, paddingBottom: space.xs, backgroundColor: colors.ground },
});

export default RememberedAccount;
