import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BoardByHand from './BoardByHand';
import RiderRow from './RiderRow';
import StopHeading from './StopHeading';
import LongList from '../../../../components/LongList';
import StateMessage from '../../../../components/StateMessage';
import { useBoardingTime } from '../../../../state/scanning/rosters';
import BoardedCount from '../../components/BoardedCount';
import RefusedScans from '../../components/RefusedScans';
import { rosterRows } from '../rosterRows';

const RiderList = ({ trip, roster, query }) => {
  const { t } = useTranslation();
  const boardingTime = useBoardingTime(trip);
  const [chosenId, setChosenId] = useState(null);
  const chosen = roster.bySubscriptionId.get(chosenId);
  const riders = roster.items.map((rider) => ({ ...rider, boardedAt: boardingTime(rider) }));
  const whyEmpty = riders.length === 0 ? 'noRiders' : 'noSuchRider';

  // A search needs all the room that the keyboard leaves.
  const summary = (
    <>
      {!query && <BoardedCount trip={trip} roster={roster} />}
      <RefusedScans />
    </>
  );

  const renderRow = ({ id, stop, rider }) =>
    stop ? (
      <StopHeading stop={stop} />
    ) : (
      <RiderRow rider={rider} trip={trip} onBoard={() => setChosenId(id)} />
    );

  // The key starts each search at its first match, however far the list was scrolled.
  return (
    <>
      <LongList
        key={query}
        items={rosterRows(riders, query)}
        header={summary}
        empty={
          <StateMessage
            icon="account-search-outline"
            title={t(`scanning.${whyEmpty}`)}
            body={t(`scanning.${whyEmpty}Hint`)}
          />
        }
        renderRow={renderRow}
      />
      {chosen && <BoardByHand rider={chosen} trip={trip} onDismiss={() => setChosenId(null)} />}
    </>
  );
};

export default RiderList;
