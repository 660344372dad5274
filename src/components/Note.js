import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import common from '../styles/common';
import { radius, space, tones } from '../styles/theme';

/** A tinted message in the flow of a page. `children` are its buttons. */
const Note = ({ tone = 'info', icon = 'information-outline', title, text, children }) => {
  const { color, backgroundColor } = tones[tone];

  return (
    <View style={[styles.note, { backgroundColor }]}>
      <View accessible aria-live="polite" style={common.row}>
        <Icon source={icon} size={24} color={color} />
        <View style={common.fill}>
          {title ? (
            <Text variant="titleSmall" style={{ color }}>
              {title}
            </Text>
          ) : null}
          <Text variant="bodyMedium" style={{ color }}>
            {text}
          </Text>
        </View>
      </View>
      {children ? <View style={[common.wrap, styles.buttons]}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  note: { gap: space.s, padding: space.m, borderRadius: radius.field },
  buttons: { justifyContent: 'flex-end' },
});

export default Note;
