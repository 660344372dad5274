import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';

import Button from './Button';
import { useCoverScreens } from './DialogHost';
import ErrorNote from './ErrorNote';
import FormScrollView from './form/FormScrollView';
import common from '../styles/common';
import { colors, radius, space } from '../styles/theme';

/** Open while it is mounted. Its content scrolls; `error` and the buttons stay above the keyboard. */
const Dialog = ({ title, error, action, dismissLabel, onDismiss, children }) => {
  const { t } = useTranslation();
  useCoverScreens();

  // KeyboardAvoidingView makes no room for a keyboard that was open before it.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={common.fill}>
        <View style={common.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.close')}
            style={styles.frame}
            contentContainerStyle={styles.dialog}>
            <FormScrollView contentContainerStyle={styles.content}>
              <Text variant="titleLarge" role="heading">
                {title}
              </Text>
              {children}
            </FormScrollView>
            <ErrorNote error={error} />
            <View style={[common.wrap, styles.buttons]}>
              <Button kind="text" label={dismissLabel ?? t('common.cancel')} onPress={onDismiss} />
              {action}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};

const styles = StyleSheet.create({
  frame: { padding: space.l },
  // On iOS Paper makes this two views: the outer one shrinks, and the inner one is held to it.
  dialog: {
    flexShrink: 1,
    maxHeight: '100%',
    gap: space.m,
    padding: space.xl,
    paddingBottom: space.l,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  content: { gap: space.m },
  buttons: { justifyContent: 'flex-end' },
});

export default Dialog;
