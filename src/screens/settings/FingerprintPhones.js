import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PhoneRow from './components/PhoneRow';
import RemovePhoneDialog from './components/RemovePhoneDialog';
import Loaded from '../../components/Loaded';
import LongList from '../../components/LongList';
import Note from '../../components/Note';
import Screen from '../../components/Screen';
import StateMessage from '../../components/StateMessage';
import { useList } from '../../state/queries';
import { fingerprintIdAtom } from '../../state/signIn/remembered';
import { useSensor } from '../../state/signIn/sensor';

const FingerprintPhones = () => {
  const { t } = useTranslation();
  const { kind, icon } = useSensor();
  const fingerprintId = useAtomValue(fingerprintIdAtom);
  const phonesQuery = useList('/account/fingerprints', { staleTime: 0 });
  const [phoneToRemove, setPhoneToRemove] = useState(null);

  return (
    <Screen title={t('settings.fingerprintPhones', { context: kind })} scrolls={false}>
      <Loaded queries={[phonesQuery]}>
        {(phones) => (
          <LongList
            items={phones.map((phone) => ({ ...phone, isThisPhone: phone.id === fingerprintId }))}
            header={phones.length > 0 && <Note text={t('settings.phonesIntro')} />}
            empty={
              <StateMessage
                icon={icon}
                title={t('settings.noPhones')}
                body={t('settings.noPhonesHint', { context: kind })}
              />
            }
            renderRow={(phone) => <PhoneRow phone={phone} onRemove={setPhoneToRemove} />}
          />
        )}
      </Loaded>
      {phoneToRemove && (
        <RemovePhoneDialog phone={phoneToRemove} onDismiss={() => setPhoneToRemove(null)} />
      )}
    </Screen>
  );
};

export default FingerprintPhones;
