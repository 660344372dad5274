import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import RemovePhoneDialog from './RemovePhoneDialog';
import TurnOnDialog from './TurnOnDialog';
import Row from '../../../components/Row';
import { fingerprintIdAtom } from '../../../state/signIn/remembered';
import { useSensor } from '../../../state/signIn/sensor';

const FingerprintToggle = () => {
  const { t } = useTranslation();
  const { kind, icon, problem } = useSensor();
  const fingerprintId = useAtomValue(fingerprintIdAtom);
  const [isTurningOn, setIsTurningOn] = useState(false);
  const [phoneToRemove, setPhoneToRemove] = useState(null);
  const isOn = fingerprintId !== null;
  const isDisabled = !isOn && problem !== null;

  const toggle = () => {
    if (isOn) setPhoneToRemove({ id: fingerprintId, isThisPhone: true });
    else setIsTurningOn(true);
  };

  // The whole row is the control, so the switch in it is only a picture.
  return (
    <>
      <Row
        role="switch"
        aria-checked={isOn}
        disabled={isDisabled}
        icon={icon}
        title={t('settings.fingerprint', { context: kind })}
        description={problem && t(`settings.sensorProblems.${problem}`, { context: kind })}
        onPress={toggle}
        end={
          <View aria-hidden style={styles.picture}>
            <Switch value={isOn} disabled={isDisabled} />
          </View>
        }
      />
      {isTurningOn && <TurnOnDialog onDismiss={() => setIsTurningOn(false)} />}
      {phoneToRemove && (
        <RemovePhoneDialog phone={phoneToRemove} onDismiss={() => setPhoneToRemove(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});

export default FingerprintToggle;
