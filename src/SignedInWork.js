import { useAccountSync } from './state/account';
import { useAlertDelivery } from './state/alerts';
import { useScanSync } from './state/scans';
import { useSharingUpkeep } from './state/sharing';
import { useSocketConnection } from './state/socket';

/** What goes on behind every screen while someone is signed in. */
const SignedInWork = () => {
  useAccountSync();
  useSocketConnection();
  useAlertDelivery();
  useScanSync();
  useSharingUpkeep();
  return null;
};

export default SignedInWork;
