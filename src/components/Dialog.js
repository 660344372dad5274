import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';

import Button from './Button';
import common from '../styles/common';
import { colors, radius, space } from '../styles/theme';

/** Open while it is mounted. It stays above the keyboard, and its content scrolls. */
const Dialog = ({ title, action, dismissLabel, onDismiss, children }) => {
  const { t } = useTranslation();

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={common.fill}>
        <View style={common.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.close')}
            contentContainerStyle={styles.dialog}>
            <Text variant="titleLarge" role="heading">
              {title}
            </Text>
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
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
  dialog: {
    maxHeight: '90%',
    gap: space.m,
    marginHorizontal: space.l,
    padding: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  content: { gap: space.m },
  buttons: { justifyContent: 'flex-end' },
});

export default Dialog;
