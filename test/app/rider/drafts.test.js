import { aUser, idNumber } from '../../../dev/fakeServer/records';
import { createStoreFor } from '../../../src/state/device';
import { changeDraftAtom, draftsAtom, removeDraftAtom } from '../../../src/state/drafts/drafts';
import { userAtom } from '../../../src/state/user';
import { createFakeStorage } from '../support/phone/stores';
import { createFakeSystem } from '../support/phone/system';

const signedInStore = () => {
  const store = createStoreFor({ storage: createFakeStorage(), system: createFakeSystem('en') });
  store.set(userAtom, aUser());
  return store;
};

test("hides one account's drafts from the next on the same phone", async () => {
  const store = signedInStore();
  await store.set(changeDraftAtom, 'morning', { reference: '771204' });

  store.set(userAtom, aUser({ id: idNumber(90) }));

  expect(store.get(draftsAtom)).toEqual({});
});

test("leaves another subscription's draft alone when one is removed", async () => {
  const store = signedInStore();
  await store.set(changeDraftAtom, 'morning', { reference: '771204' });
  await store.set(changeDraftAtom, 'evening', { reference: '880315' });

  await store.set(removeDraftAtom, 'morning');

  expect(store.get(draftsAtom)).toEqual({
    evening: { id: expect.any(String), reference: '880315' },
  });
});
