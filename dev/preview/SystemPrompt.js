import { atom, getDefaultStore, useAtom } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import Button from '../../src/components/Button';
import StateMessage from '../../src/components/StateMessage';
import theme, { colors, radius, space } from '../../src/styles/theme';

const promptAtom = atom(null);

/**
 * Shows what the operating system would, over the app. `answers` maps each result to its button's
 * label, and the promise gives the result that was pressed.
 */
export const askAsSystem = ({ icon, title, body, answers }) =>
  new Promise((resolve) => {
    getDefaultStore().set(promptAtom, { icon, title, body, answers, resolve });
  });

const SystemPrompt = () => {
  const [prompt, setPrompt] = useAtom(promptAtom);
  if (!prompt) return null;

  const answer = (result) => {
    setPrompt(null);
    prompt.resolve(result);
  };

  return (
    <ThemeProvider theme={theme}>
      <View role="dialog" style={[StyleSheet.absoluteFill, styles.scrim]}>
        <View style={styles.sheet}>
          <StateMessage icon={prompt.icon} title={prompt.title} body={prompt.body} />
          {Object.entries(prompt.answers).map(([result, label], index) => (
            <Button
              key={result}
              kind={index === 0 ? 'primary' : 'text'}
              label={label}
              onPress={() => answer(result)}
            />
          ))}
        </View>
      </View>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end', padding: space.s, backgroundColor: colors.scrim },
  sheet: { padding: space.l, borderRadius: radius.round, backgroundColor: colors.surface },
});

export default SystemPrompt;
