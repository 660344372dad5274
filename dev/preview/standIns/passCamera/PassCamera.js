import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Text } from 'react-native-paper';

import { readScreenshot } from './readScreenshot';
import { useSamplePasses } from './samplePasses';
import { usePasteAndDrop } from './usePasteAndDrop';
import common from '../../../../src/styles/common';
import { colors, space } from '../../../../src/styles/theme';
import { askAsSystem } from '../../SystemPrompt';

const sayNothingRead = () =>
  askAsSystem({
    icon: 'qrcode-remove',
    title: 'No pass could be read',
    body: 'A screenshot needs the whole QR code.',
    answers: { close: 'Close' },
  });

/** In the camera's place: a demo rider's pass, a screenshot of any pass, or a pasted token. */
const PassCamera = ({ onCode }) => {
  const samples = useSamplePasses();
  const fileInput = useRef(null);

  const readFile = async (file) => {
    const code = await readScreenshot(file).catch(() => null);
    if (code) onCode(code);
    else sayNothingRead();
  };

  const readChosenFile = ({ target }) => {
    readFile(target.files[0]);
    target.value = '';
  };

  usePasteAndDrop((transfer) => {
    if (transfer.files.length > 0) readFile(transfer.files[0]);
    else onCode(transfer.getData('text').trim());
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.camera]}>
      <View style={[common.wrap, styles.choices]}>
        {samples.map(({ name, passToken }) => (
          <Chip key={name} compact onPress={() => onCode(passToken)}>
            {name.split(' ')[0]}
          </Chip>
        ))}
        <Chip compact onPress={() => fileInput.current.click()}>
          Screenshot
        </Chip>
        <Text variant="bodySmall" style={styles.hint}>
          or paste a pass's screenshot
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
