import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import Panel from '../../../../components/Panel';
import Row from '../../../../components/Row';

const SHORTCUTS = [
  { screen: 'Lines', icon: 'bus-multiple', name: 'lines' },
  { screen: 'Subscriptions', icon: 'receipt-text-outline', name: 'subscriptions' },
  { screen: 'TrackBus', icon: 'map-marker-path', name: 'followLine' },
];

const Shortcuts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Panel holdsRows>
      {SHORTCUTS.map(({ screen, icon, name }, index) => (
        <Fragment key={screen}>
          {index > 0 && <Divider />}
          <Row
            icon={icon}
            title={t(`rider.${name}`)}
            description={t(`rider.${name}Hint`)}
            aria-label={t(`rider.${name}`)}
            onPress={() => navigation.navigate(screen)}
          />
        </Fragment>
      ))}
    </Panel>
  );
};

export default Shortcuts;
