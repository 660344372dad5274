import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import OfflineLabel from './OfflineLabel';
import TitlePill from './TitlePill';
import FormScrollView from './form/FormScrollView';
import { usePullToRefresh } from '../state/usePullToRefresh';
import common from '../styles/common';
import { colors, space } from '../styles/theme';

/**
 * A page: the title pill, the offline label, scrolling content, and a footer that stays above the
 * keyboard. Pass `scrolls={false}` when the content is a list that scrolls itself.
 */
const Screen = ({ title, actions, footer, scrolls = true, pullsToRefresh = false, children }) => {
  const pullToRefresh = usePullToRefresh();

  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={common.fill}>
        {title ? <TitlePill title={title} actions={actions} /> : null}
        <OfflineLabel />
        {scrolls ? (
          <FormScrollView
            contentContainerStyle={styles.content}
            refreshControl={pullsToRefresh ? <RefreshControl {...pullToRefresh} /> : undefined}>
            {children}
          </FormScrollView>
        ) : (
          <View style={common.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, gap: space.l, padding: space.l, paddingTop: space.s },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
});

export default Screen;
