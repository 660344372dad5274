import { useAccountSync } from './state/account';
import { useAlertDelivery } from './state/alerts/delivery';
import { useDraftUpkeep } from './state/drafts/useDraftUpkeep';
import { useSharingUpkeep } from './state/onTrip/useSharingUpkeep';
import { useScanSync } from './state/scanning/useScanSync';
import { useLockAfterAbsence } from './state/signIn/lock';
import { useSignOutOnRefusal } from './state/signIn/signOut';
import { useSocketConnection } from './state/socket';
import { useRoleWatch } from './state/useRoleWatch';

/** What goes on behind every screen while someone is signed in. */
const SignedInWork = () => {
  useSignOutOnRefusal();
  useLockAfterAbsence();
  useAccountSync();
  useRoleWatch();
  useSocketConnection();
  useAlertDelivery();
  useDraftUpkeep();
  useScanSync();
  useSharingUpkeep();
  return null;
};

export default SignedInWork;
