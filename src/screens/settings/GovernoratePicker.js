import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import SignOutButton from './components/SignOutButton';
import { search } from '../../../domain/search';
import ActionButton from '../../components/ActionButton';
import Loaded from '../../components/Loaded';
import LongList from '../../components/LongList';
import NoMatches from '../../components/NoMatches';
import RadioRow from '../../components/RadioRow';
import Screen from '../../components/Screen';
import SearchBox from '../../components/SearchBox';
import { useCloseScreen } from '../../components/form/useCloseScreen';
import { changeAccountAtom } from '../../state/account';
import { useGovernorates } from '../../state/governorates';
import { needsGovernorate, useUser } from '../../state/user';

const bothNames = ({ nameAr, nameEn }) => `${nameAr} ${nameEn}`;

const GovernoratePicker = () => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const user = useUser();
  const governoratesQuery = useGovernorates();
  const changeAccount = useSetAtom(changeAccountAtom);
  const [governorateId, setGovernorateId] = useState(user.governorateId);
  const [query, setQuery] = useState('');

  const save = async () => {
    await changeAccount({ governorateId });
    // For a new rider there is nothing to go back to: Home takes this screen's place.
    if (!needsGovernorate(user)) closeScreen();
  };

  return (
    <Screen
      title={t('settings.chooseGovernorate')}
      scrolls={false}
      footer={
        <>
          <ActionButton label={t('common.save')} disabled={!governorateId} onPress={save} />
          {needsGovernorate(user) && <SignOutButton kind="text" />}
        </>
      }>
      <Loaded queries={[governoratesQuery]}>
        {(governorates) => (
          <LongList
            items={search(governorates, query, bothNames)}
            header={
              <>
                <Text variant="bodyLarge">{t('settings.governorateIntro')}</Text>
                <SearchBox label={t('common.search')} value={query} onChangeText={setQuery} />
              </>
            }
            empty={<NoMatches />}
            renderRow={({ id, name }) => (
              <RadioRow
                title={name}
                isChosen={id === governorateId}
                onPress={() => setGovernorateId(id)}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default GovernoratePicker;
