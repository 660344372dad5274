import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import Masthead from './Masthead';
import OfflineLabel from '../../../components/OfflineLabel';
import { colors, radius, space } from '../../../styles/theme';

/** The page that Welcome and Lock share: the masthead, a sheet, and a footer above the keyboard. */
const Entrance = ({ footer, children }) => {
  const isFocused = useIsFocused();
  const scroller = useRef(null);

  // When the keyboard or a message takes room, the masthead gives way and the fields stay in view.
  const keepSheetInView = () => scroller.current?.scrollToEnd({ animated: false });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView edges={['top']} style={styles.top}>
        <ScrollView
          ref={scroller}
          onLayout={keepSheetInView}
          onContentSizeChange={keepSheetInView}
          bounces={false}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled">
          <Masthead />
          <View style={styles.sheet}>{children}</View>
        </ScrollView>
      </SafeAreaView>
      <SafeAreaView edges={['bottom']} style={styles.footer}>
        <OfflineLabel />
        {footer}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  top: { flex: 1, backgroundColor: colors.teal },
  content: { flexGrow: 1 },
  sheet: {
    gap: space.m,
    paddingTop: space.xl,
    paddingHorizontal: space.xl,
    borderTopStartRadius: radius.round,
    borderTopEndRadius: radius.round,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: space.s,
    paddingHorizontal: space.xl,
    paddingTop: space.s,
    paddingBottom: space.m,
  },
});

export default Entrance;
