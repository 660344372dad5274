import { StyleSheet, View } from 'react-native';

import SectionTitle from './SectionTitle';
import common from '../styles/common';
import { colors, radius, space } from '../styles/theme';

/** A white rounded surface, under an optional heading. Rows bring their own padding: `holdsRows`. */
const Panel = ({ title, holdsRows = false, style, children }) => (
  <View style={common.stack}>
    {title ? <SectionTitle>{title}</SectionTitle> : null}
    <View style={[styles.panel, !holdsRows && styles.padded, style]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderRadius: radius.panel, backgroundColor: colors.surface },
  padded: { gap: space.m, padding: space.l },
});

export default Panel;
