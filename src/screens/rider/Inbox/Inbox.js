import { useTranslation } from 'react-i18next';

import AlertRow from './components/AlertRow';
import { useMarkRead } from './useMarkRead';
import Loaded from '../../../components/Loaded';
import LongList from '../../../components/LongList';
import Screen from '../../../components/Screen';
import StateMessage from '../../../components/StateMessage';
import { useInbox } from '../../../state/alerts/inbox';
import { useToday } from '../../../state/clock';

const Inbox = () => {
  const { t } = useTranslation();
  const inboxQuery = useInbox();
  const isNew = useMarkRead(inboxQuery.data);
  const today = useToday();

  return (
    <Screen title={t('alerts.title')} scrolls={false}>
      <Loaded queries={[inboxQuery]}>
        {(items) => (
          <LongList
            items={items}
            pagedQuery={inboxQuery}
            empty={
              <StateMessage
                icon="bell-outline"
                title={t('alerts.empty')}
                body={t('alerts.emptyHint')}
              />
            }
            renderRow={(item) => <AlertRow item={item} isNew={isNew(item)} today={today} />}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default Inbox;
