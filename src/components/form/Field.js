import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useScrollToView } from './FormScrollView';
import common from '../../styles/common';
import { colors, space } from '../../styles/theme';

/**
 * The label above an input, and its error or hint under it. A form focuses its first wrong `field`:
 * that calls `onFocus`, and scrolls the field into sight with its error.
 */
const Field = ({ field, label, hint, error, onFocus, children }) => {
  const { t } = useTranslation();
  const view = useRef(null);
  const scrollToView = useScrollToView();

  useImperativeHandle(field.ref, () => ({
    focus: () => {
      // The form may still hold a field that has left the screen.
      if (!view.current) return;
      onFocus?.();
      scrollToView(view.current);
    },
  }));

  return (
    <View ref={view} style={styles.field}>
      <Text variant="labelLarge">{label}</Text>
      {children}
      {error && (
        <Text variant="bodyMedium" role="alert" aria-live="polite" style={styles.error}>
          {t([`fieldErrors.${error.message}`, 'fieldErrors.invalid'])}
        </Text>
      )}
      {hint && !error ? (
        <Text variant="bodyMedium" style={common.muted}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  error: { color: colors.red },
});

export default Field;
