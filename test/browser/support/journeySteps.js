import { PASSWORD } from '../../support/people.js';

const PICKUP = 'C';

export const register = async ({ t, press, choose, type, select }, { phone, organization }) => {
  await press(t('auth.register'));
  await type(t('auth.fullName'), 'Mona Adel');
  await type(t('common.phone'), phone);
  await type(t('common.password'), PASSWORD);
  await select(t('auth.organization'), organization.name);
  await choose(t('auth.riderTypes.student'));
  await press(t('auth.createAccount'));
  await type(t('common.search'), 'Cairo');
  await choose(/Cairo|القاهرة/);
  await press(t('common.save'));
  await press(t('auth.notNow'));
};

export const subscribeAndPay = async ({ t, press, type, select, see }, line) => {
  await press(t('rider.browseLines'));
  await press(line.name);
  await press(t('rider.subscribe'));
  await select(t('rider.pickupStop'), PICKUP);
  await select(t('rider.dropStop'), 'D');
  await press(t('rider.continueToPayment'));
  await press(t('rider.camera'));
  await press('Take photo');
  await type(t('rider.amountPaid'), '600');
  await type(t('rider.reference'), 'TX-1');
  await press(t('rider.sendReceipt'));
  await see(t('rider.receiptSent'));
};

export const approveReceipt = async ({ t, press, see }) => {
  await press(t('scanning.reviewReceipts'));
  await press('Mona Adel');
  await press(t('scanning.approve'));
  await see(t('scanning.noReceipts'));
  await press(t('common.back'));
};

export const startTrip = async ({ t, press, see }) => {
  await press(t('trips.start'));
  await press('While using the app');
  await see(t('trips.seen'));
};

export const photographPass = async ({ t, press, see, page }) => {
  await press(t('rider.boardingPass'));
  await see(t('rider.passHint'));
  const photo = await page.screenshot();
  await press(t('common.back'));
  return photo;
};

export const board = async ({ t, press, see, page }, photo) => {
  await press(t('trips.scan'));
  await press(/^Allow$/);
  const file = { name: 'pass.png', mimeType: 'image/png', buffer: photo };
  await page.locator('input[type=file]').setInputFiles(file);
  await see(t('scanning.results.boarded'));
};

/** How far the bus is drawn from the rider's stop, `before` and `after` it next moves. */
export const watchBusMove = async ({ t, press, page }) => {
  await press(t('rider.trackBus'));
  const markers = [
    await page.getByRole('img', { name: 'Bus', exact: true }).elementHandle(),
    await page.getByRole('button', { name: PICKUP, exact: true }).first().elementHandle(),
  ];
  const distance = () => page.evaluate(([bus, stop]) => bus.offsetTop - stop.offsetTop, markers);

  const before = await distance();
  await page.waitForFunction(
    ([bus, stop, first]) => bus.offsetTop - stop.offsetTop !== first,
    [...markers, before]
  );
  return { before, after: await distance() };
};

export const turnOnFingerprint = async ({ t, signIn, press, see, page }, login) => {
  await signIn(login, t('auth.turnOn'));
  await press('Touch the sensor');
  await see(t('auth.turnedOn'));
  // The cache is written a moment after it changes.
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('passToken'));
};
