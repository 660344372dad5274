import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from './IconButton';
import { useUnreadCount } from '../state/alerts/inbox';
import { colors, space } from '../styles/theme';

const InboxButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();

  return (
    <View>
      <IconButton
        icon={count > 0 ? 'bell' : 'bell-outline'}
        label={count > 0 ? t('alerts.unread', { count }) : t('alerts.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && <View style={styles.mark} />}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: space.s,
    end: space.s,
    width: space.l,
    height: space.l,
    borderWidth: 2,
    borderRadius: space.s,
    borderColor: colors.surface,
    backgroundColor: colors.amber,
    pointerEvents: 'none',
  },
});

export default InboxButton;
