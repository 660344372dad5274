import { aUser, idNumber } from '../../../dev/fakeServer/records';
import { createStoreFor, deviceAtom } from '../../../src/state/device';
import { pickDraftPhotoAtom } from '../../../src/state/drafts/draftPhotos';
import { changeDraftAtom, draftsAtom, removeDraftAtom } from '../../../src/state/drafts/drafts';
import { userAtom } from '../../../src/state/user';
import { createPhone } from '../support/phone/createPhone';

const signedInStore = () => {
  const store = createStoreFor(createPhone({}));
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

test('keeps no photo that comes after its account has left', async () => {
  const store = signedInStore();
  const { photos } = store.get(deviceAtom);
  photos.pick.mockImplementationOnce(() => {
    store.set(userAtom, null);
    return photos.pick();
  });

  await store.set(pickDraftPhotoAtom, 'morning', 'camera');

  expect(photos.files.size).toBe(0);
});
