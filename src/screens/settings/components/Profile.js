import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import NameDialog from './NameDialog';
import IconButton from '../../../components/IconButton';
import Panel from '../../../components/Panel';
import { formatPhone } from '../../../i18n/format';
import { useUser } from '../../../state/user';
import common from '../../../styles/common';

const Profile = () => {
  const { t } = useTranslation();
  const { name, phone, organization, accountCode } = useUser();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Panel>
      <View style={common.row}>
        <View style={common.fill}>
          <Text variant="titleLarge">{name}</Text>
          <Text variant="bodyMedium" style={common.muted}>
            {formatPhone(phone)}
          </Text>
          <Text variant="bodyMedium" style={common.muted}>
            {organization.name}
          </Text>
        </View>
        <IconButton
          icon="pencil-outline"
          label={t('settings.editName')}
          onPress={() => setIsEditing(true)}
        />
      </View>
      <Divider />
      <View>
        <View style={common.row}>
          <Text variant="bodyLarge" style={common.fill}>
            {t('settings.accountCode')}
          </Text>
          <Text variant="titleMedium" selectable>
            {accountCode}
          </Text>
        </View>
        <Text variant="bodyMedium" style={common.muted}>
          {t('settings.accountCodeHint')}
        </Text>
      </View>
      {isEditing && <NameDialog name={name} onDismiss={() => setIsEditing(false)} />}
    </Panel>
  );
};

export default Profile;
