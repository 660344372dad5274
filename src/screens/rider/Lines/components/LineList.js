import { useTranslation } from 'react-i18next';

import LineRow from './LineRow';
import Loaded from '../../../../components/Loaded';
import LongList from '../../../../components/LongList';
import StateMessage from '../../../../components/StateMessage';
import { useLinesIn } from '../../../../state/lines';
import { useUser } from '../../../../state/user';

const LineList = ({ governorateId }) => {
  const { t } = useTranslation();
  const { organization } = useUser();
  const linesQuery = useLinesIn(governorateId);

  const empty = (
    <StateMessage
      icon="bus-alert"
      title={t('rider.noLines')}
      body={t('rider.noLinesHint', { organization: organization.name })}
    />
  );

  return (
    <Loaded queries={[linesQuery]}>
      {(lines) => (
        <LongList items={lines} empty={empty} renderRow={(line) => <LineRow line={line} />} />
      )}
    </Loaded>
  );
};

export default LineList;
