import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import Amounts from './Amounts';
import { dateAt } from '../../../../../domain/time';
import LineBadge from '../../../../components/LineBadge';
import Panel from '../../../../components/Panel';
import { formatDate, leftToRight } from '../../../../i18n/format';
import { useUser } from '../../../../state/user';
import common from '../../../../styles/common';
import { space } from '../../../../styles/theme';

const ReceiptFacts = ({ receipt }) => {
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useUser().organization;
  const { line, planKind, renewal, reference, uploadedAt } = receipt;
  const date = formatDate(dateAt(uploadedAt, utcOffsetMinutes));
  const purpose = renewal ? t('scanning.renewal') : t('scanning.newSubscription');

  // Only this part scrolls, so a drag on the photo always moves the photo.
  return (
    <ScrollView style={styles.facts}>
      <Panel>
        <Amounts receipt={receipt} />
        <Text variant="bodyMedium" selectable>
          {t('rider.receiptDetail', { date, reference: leftToRight(reference) })}
        </Text>
        <View style={common.row}>
          <LineBadge line={line} />
          <View style={common.fill}>
            <Text variant="titleSmall">{line.name}</Text>
            <Text variant="bodyMedium" style={common.muted}>
              {t(`common.planKinds.${planKind}`)} · {purpose}
            </Text>
          </View>
        </View>
      </Panel>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  facts: { flexGrow: 0, marginHorizontal: space.l },
});

export default ReceiptFacts;
