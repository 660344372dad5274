import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import common from '../../styles/common';
import { colors, space } from '../../styles/theme';

/** The label above an input, and its error or hint under it. */
const Field = ({ label, hint, error, children }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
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
