import { screen } from '@testing-library/react-native';

import { newPhoneOnServer } from './support/realPhone';
import { createDatabase, databaseUrlFor } from '../../dev/databases';
import { addDaysTo, MINUTE } from '../../domain/time';
import { photographPass } from '../app/rider/photographPass';
import {
  choose,
  launch,
  pickDate,
  pickTime,
  press,
  select,
  signInWithPassword,
  type,
} from '../app/support/actions';
import { showToCamera } from '../app/support/scanActions';
import { PASSWORD } from '../support/people';
import { startServerProcess } from '../support/processes';
import { createOrganizationAtMidday } from '../support/realTimeOrganization';
import { server } from '../support/server';

// The steps of docs/deployment.md, with the production entry and nothing but the app.

let organization;

beforeAll(async () => {
  const emptyDatabase = `${process.env.TEMPLATE_DATABASE}_day_one`;
  await createDatabase(emptyDatabase);
  Object.assign(server, await startServerProcess({ DATABASE_URL: databaseUrlFor(emptyDatabase) }));
  organization = await createOrganizationAtMidday(databaseUrlFor(emptyDatabase));
});

afterAll(() => server.stop());

/** Opens the app on that phone, does one job and closes it. */
const on = async (phone, job) => {
  await launch(phone);
  const result = await job();
  screen.unmount();
  return result;
};

const saveForm = async (fields, button = 'Save') => {
  for (const [label, text] of Object.entries(fields)) await type(label, text);
  await press(button);
};

const register = async (name, phone) => {
  await press('Create an account');
  await select('University or company', organization.name);
  await choose('Student');
  await saveForm(
    { 'Full name': name, 'Phone number': phone, Password: PASSWORD },
    'Create account'
  );
  await type('Search', 'Giza');
  await choose('Giza');
  await press('Save');
  await press('Not now');
};

const registerAndReadAccountCode = async () => {
  await register('Karim Fathy', '01200000002');
  await press('Settings');
  return (await screen.findByText(/^\d{6}$/)).props.children;
};

const addStops = async () => {
  await press('Stops');
  await press('Add stop');
  await saveForm({
    'Stop name': 'Square',
    Coordinates: '30.00, 31.2',
    'Minutes after departure': '0',
  });
  await press('Add stop');
  await saveForm({
    'Stop name': 'Gate',
    Coordinates: '30.03, 31.2',
    'Minutes after departure': '15',
  });
  await screen.findByText('Gate');
  await press('Back');
};

const addPlan = async () => {
  await press('Plans');
  await press('Add plan');
  await saveForm({ 'Length in days': '30', Price: '600' });
  await screen.findByText(/EGP 600/);
  await press('Back');
};

const addTermOfTrips = async () => {
  await press('Trips');
  await press('Add trips');
  await pickTime('Departure time', organization.timeNow);
  await pickDate('Last day', addDaysTo(organization.today, 119));
  await press('Friday', 'checkbox');
  await press('Saturday', 'checkbox');
  await press('Add trips');
  await screen.findByText('120 trips added');
  await press('Back');
};

const setUpLine = async (accountCode) => {
  await signInWithPassword(organization.admin);
  await press('Not now');
  await press('Set up lines and trips');
  await press('Add line');
  await select('Governorate', 'Giza');
  await saveForm({ 'Line name': 'Haram', 'Line number': '4' });
  await addStops();
  await addPlan();
  await addTermOfTrips();
  await press('Supervisors');
  await press('Add supervisor');
  await saveForm({ 'Phone number': '01200000002', 'Account code': accountCode }, 'Add supervisor');
  await screen.findByText('Karim Fathy');
};

const registerAndSubscribe = async () => {
  await register('Mona Adel', '01200000003');
  await press('Browse lines');
  await press(/Haram/);
  await press('Subscribe');
  await select('Pickup stop', 'Square');
  await select('Drop-off stop', 'Gate');
  await press('Continue to payment');
  await press('Camera');
  await saveForm({ 'Amount paid': '600', 'Reference number': 'TX-1' }, 'Send receipt');
  await screen.findByText('Receipt sent for review');
};

const approveReceipt = async () => {
  await press('Review receipts');
  await press(/Mona Adel/);
  await press('Approve');
  await screen.findByText('Receipt approved');
};

const showPass = async () => {
  await press('Boarding pass');
  return (await photographPass(await screen.findByLabelText('Boarding pass QR code'))).text;
};

const startTripAndScan = async (pass) => {
  await press('Start trip');
  await press('Scan');
  await showToCamera(pass);
};

test(
  'an office goes from an empty database to boarding its first rider',
  async () => {
    const [admin, supervisor, rider] = [newPhoneOnServer(), newPhoneOnServer(), newPhoneOnServer()];

    const accountCode = await on(supervisor, registerAndReadAccountCode);
    await on(admin, () => setUpLine(accountCode));
    await on(rider, registerAndSubscribe);
    await on(supervisor, approveReceipt);
    const pass = await on(rider, showPass);
    await launch(supervisor);
    await startTripAndScan(pass);

    expect(await screen.findByText('Boarded')).toBeOnTheScreen();
  },
  3 * MINUTE
);
