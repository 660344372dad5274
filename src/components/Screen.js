import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import OfflineLabel from './OfflineLabel';
import TitlePill from './TitlePill';
import { usePullToRefresh } from './usePullToRefresh';
import common from '../styles/common';
import { colors, space } from '../styles/theme';

/**
 * A page: the title pill, the offline label, scrolling content, and a footer that stays above the
 * keyboard. Pass `scrolls={false}` when the content is a list that scrolls itself.
 */
const Screen = ({ title, actions, footer, scrolls = true, pullsToRefresh = false, children }) => {
  const pullToRefresh = usePullToRefresh();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={common.fill}>
        {title ? <TitlePill title={title} actions={actions} /> : null}
        <OfflineLabel />
        {scrolls ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={pullsToRefresh ? <RefreshControl {...pullToRefresh} /> : undefined}>
            {children}
          </ScrollView>
        ) : (
          <View style={common.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, gap: space.l, padding: space.l, paddingTop: space.s },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
});

export default Screen;
