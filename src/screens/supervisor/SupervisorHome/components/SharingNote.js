import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import LocationRemedy from './LocationRemedy';
import StartButton from './StartButton';
import Note from '../../../../components/Note';
import { describeAge } from '../../../../i18n/describeAge';
import { useNow } from '../../../../state/clock';
import { useIsOffline } from '../../../../state/connection';
import { locationProblemAtom } from '../../../../state/onTrip/locationUpdates';
import { useOwnSharing } from '../../../../state/onTrip/ownSharing';
import { useUser } from '../../../../state/user';
import common from '../../../../styles/common';
import { sharingStatus } from '../sharingStatus';

const lookOf = ({ isSeen, reason }, t) => {
  if (isSeen === null) return { tone: 'neutral', icon: 'cellphone-marker' };
  if (isSeen) return { tone: 'good', icon: 'access-point', title: t('trips.seen') };
  if (reason === 'finding') return { icon: 'crosshairs-gps', title: t('trips.unseenYet') };
  return { tone: 'warning', icon: 'map-marker-off-outline', title: t('trips.unseen') };
};

/** Whether riders can see a running trip's bus, when it was last sent, and what to do if not. */
const SharingNote = ({ trip }) => {
  const { t } = useTranslation();
  const now = useNow();
  const problem = useAtomValue(locationProblemAtom);
  const { isOwn, isSeen, reason, sentAt } = sharingStatus(trip, {
    sharing: useOwnSharing(),
    userId: useUser().id,
    isOffline: useIsOffline(),
    problem,
    now,
  });

  // The age stays out of the note's text, which a screen reader announces at each change.
  return (
    <>
      <Note
        {...lookOf({ isSeen, reason }, t)}
        text={t(`trips.sharing.${reason}`, { name: trip.sharedBy?.name })}>
        {isOwn ? (
          problem && <LocationRemedy problem={problem} />
        ) : (
          <StartButton kind="text" trip={trip} />
        )}
      </Note>
      {sentAt > 0 && isSeen !== null && (
        <Text variant="bodySmall" style={[common.muted, common.centered]}>
          {t('trips.lastSent', { age: describeAge(now - sentAt) })}
        </Text>
      )}
    </>
  );
};

export default SharingNote;
