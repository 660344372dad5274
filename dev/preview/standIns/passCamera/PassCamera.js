import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Text } from 'react-native-paper';

import { readScreenshot } from './readScreenshot';
import { fetchPassOf, sampleRidersOf } from './samplePasses';
import { usePasteAndDrop } from './usePasteAndDrop';
import { useUser } from '../../../../src/state/user';
import common from '../../../../src/styles/common';
import { colors, space } from '../../../../src/styles/theme';
import { askAsSystem } from '../../SystemPrompt';

const sayNothingRead = () =>
  askAsSystem({
    icon: 'qrcode-remove',
    title: 'No pass could be read',
    body: 'A screenshot needs the whole QR code, and a demo rider needs the dev API.',
    answers: { close: 'Close' },
  });

/** In the camera's place: a demo rider's pass, a screenshot of any pass, or a pasted token. */
const PassCamera = ({ onCode }) => {
  const { organization } = useUser();
  const fileInput = useRef(null);

  const report = async (reading) => {
    const code = await reading.catch(() => null);
    if (code) onCode(code);
    else sayNothingRead();
  };

  const readChosenFile = ({ target }) => {
    report(readScreenshot(target.files[0]));
    target.value = '';
  };

  usePasteAndDrop((transfer) => {
    if (transfer.files.length > 0) report(readScreenshot(transfer.files[0]));
    else onCode(transfer.getData('text').trim());
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.camera]}>
      <View style={[common.wrap, styles.choices]}>
        {sampleRidersOf(organization).map((rider) => (
          <Chip key={rider.phone} compact onPress={() => report(fetchPassOf(rider))}>
            {rider.name.split(' ')[0]}
          </Chip>
        ))}
        <Chip compact onPress={() => fileInput.current.click()}>
          Screenshot
        </Chip>
        <Text variant="bodySmall" style={styles.hint}>
          or paste or drop a pass
        </Text>
      </View>
      <input ref={fileInput} type="file" accept="image/*" hidden onChange={readChosenFile} />
    </View>
  );
};

const styles = StyleSheet.create({
  camera: { alignItems: 'center', justifyContent: 'center' },
  choices: { width: 184, justifyContent: 'center', gap: space.xs },
  hint: { color: colors.white },
});

export default PassCamera;
