import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar, Text } from 'react-native-paper';

import PassCode from './PassCode';
import Perforation from './Perforation';
import LineHeading from '../../../../components/LineHeading';
import Tag from '../../../../components/Tag';
import { formatDate } from '../../../../i18n/format';
import { initialsOf } from '../../../../i18n/names';
import { useUser } from '../../../../state/user';
import common from '../../../../styles/common';
import { fonts } from '../../../../styles/fonts';
import { colors, radius, space } from '../../../../styles/theme';

const MAX_WIDTH = 380;

const Ticket = ({ subscription, isValid, groundColor }) => {
  const { t } = useTranslation();
  const { name, organization } = useUser();
  const width = Math.min(useWindowDimensions().width - 2 * space.l, MAX_WIDTH);
  const { line, pickupStopName, passToken, endAt } = subscription;

  return (
    <View style={[styles.ticket, { width }]}>
      <View style={[common.row, styles.rider]}>
        <Avatar.Text
          label={initialsOf(name)}
          size={44}
          color={colors.text}
          maxFontSizeMultiplier={1}
          style={styles.avatar}
          labelStyle={fonts.titleSmall}
        />
        <View style={common.fill}>
          <Text variant="titleMedium">{name}</Text>
          <Text variant="bodyMedium" style={common.muted}>
            {organization.name}
          </Text>
        </View>
      </View>
      <PassCode passToken={passToken} size={width} />
      <Perforation width={width} groundColor={groundColor} />
      <View style={styles.stub}>
        <LineHeading line={line} detail={pickupStopName} />
        {isValid && (
          <View style={styles.validity}>
            <Tag
              tone="good"
              icon="check"
              label={t('rider.validUntil', { date: formatDate(endAt) })}
            />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ticket: { alignSelf: 'center', borderRadius: radius.round, backgroundColor: colors.white },
  rider: { paddingHorizontal: space.xl, paddingTop: space.l },
  avatar: { backgroundColor: colors.amber },
  validity: { alignSelf: 'center' },
  stub: { gap: space.m, paddingHorizontal: space.xl, paddingTop: space.xs, paddingBottom: space.l },
});

export default Ticket;
