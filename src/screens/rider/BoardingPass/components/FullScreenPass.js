import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import Ticket from './Ticket';
import Note from '../../../../components/Note';
import TitlePill from '../../../../components/TitlePill';
import { formatDate } from '../../../../i18n/format';
import { useToday } from '../../../../state/clock';
import { hasEnded } from '../../../../state/subscriptionRules';
import { useIsOnShow } from '../../../../state/useIsOnShow';
import common from '../../../../styles/common';
import { colors, space } from '../../../../styles/theme';
import { useFullBrightness } from '../useFullBrightness';

/** The code shows past its date too: it still boards after a renewal that this phone hasn't heard of. */
const FullScreenPass = ({ subscription }) => {
  const { t } = useTranslation();
  const isOnShow = useIsOnShow();
  const isValid = !hasEnded(subscription, useToday());
  const groundColor = isValid ? colors.teal : colors.mutedText;
  useFullBrightness(isOnShow);

  return (
    <SafeAreaView style={[common.fill, { backgroundColor: groundColor }]}>
      {isOnShow && <StatusBar style="light" />}
      <TitlePill title={t('rider.boardingPass')} />
      <ScrollView contentContainerStyle={styles.content}>
        {!isValid && (
          <Note
            tone="bad"
            icon="calendar-remove-outline"
            title={t('rider.passEnded', { date: formatDate(subscription.endAt) })}
            text={t('rider.passEndedHint')}
          />
        )}
        <Ticket subscription={subscription} isValid={isValid} groundColor={groundColor} />
        {isValid && (
          <Text variant="bodyMedium" style={styles.hint}>
            {t('rider.passHint')}
          </Text>
        )}
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  content: { gap: space.l, padding: space.l, paddingTop: space.s },
  hint: { paddingHorizontal: space.xl, textAlign: 'center', color: colors.paleTeal },
});

export default FullScreenPass;
