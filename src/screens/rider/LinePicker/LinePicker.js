import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LineChoice from './components/LineChoice';
import { search } from '../../../../domain/search';
import { SECOND } from '../../../../domain/time';
import Loaded from '../../../components/Loaded';
import LongList from '../../../components/LongList';
import NoMatches from '../../../components/NoMatches';
import Screen from '../../../components/Screen';
import SearchBox from '../../../components/SearchBox';
import { useLinesToFollow } from '../../../state/tracking/useLinesToFollow';
import NoLinesToFollow from '../components/NoLinesToFollow';

// Lines start and stop running while the list is open.
const KEEP_FRESH = { refetchInterval: 30 * SECOND };

const numberAndName = ({ number, name }) => `${number} ${name}`;

const LinePicker = ({ navigation }) => {
  const { t } = useTranslation();
  const { queries, lines, ownLineIds } = useLinesToFollow(KEEP_FRESH);
  const [query, setQuery] = useState('');

  return (
    <Screen title={t('tracking.chooseLine')} scrolls={false}>
      <Loaded queries={queries}>
        {() => (
          <LongList
            items={search(lines, query, numberAndName)}
            header={
              <SearchBox label={t('tracking.searchLines')} value={query} onChangeText={setQuery} />
            }
            empty={lines.length > 0 ? <NoMatches /> : <NoLinesToFollow />}
            renderRow={(line) => (
              <LineChoice
                line={line}
                isOwn={ownLineIds.includes(line.id)}
                onPress={() => navigation.popTo('TrackBus', { lineId: line.id })}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default LinePicker;
