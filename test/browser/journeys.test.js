import { startDevStack } from './support/devStack.js';
import * as steps from './support/journeySteps.js';
import { launchChromium, openPreview } from './support/preview.js';
import { company } from '../../dev/demo/data/company.js';
import { DEMO_PASSWORD } from '../../dev/demo/data/organizations.js';
import { MINUTE } from '../../domain/time.js';
import { appoint, newLine } from '../support/lines.js';
import { PASSWORD } from '../support/people.js';
import { createOrganizationAtMidday } from '../support/realTimeOrganization.js';
import { callerWith, createScratchDatabase, server, visitor } from '../support/server.js';
import { newTrip } from '../support/trips.js';

jest.setTimeout(4 * MINUTE);

const TEST_LOGIN = { phone: company.riders[0].phone, password: DEMO_PASSWORD };
const SUPERVISOR = { phone: '01500000002', password: PASSWORD };

let browser;
let organization;

beforeAll(async () => {
  browser = await launchChromium();
  const databaseUrl = await createScratchDatabase();
  Object.assign(server, await startDevStack(databaseUrl));

  const created = await createOrganizationAtMidday(databaseUrl);
  const { accessToken, user } = await visitor.call('POST /auth/login', created.admin);
  organization = { ...created, id: user.orgId, admin: callerWith(accessToken) };
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(() => Promise.all([browser.close(), server.stop()]));

const openApp = (language) => openPreview(browser, server.previewUrl, language);

const lineWithTripDue = async () => {
  const line = await newLine({ organization });
  await newTrip({ line, date: organization.today, departAt: organization.timeNow });
  const form = {
    ...SUPERVISOR,
    name: 'Karim Fathy',
    riderType: 'employee',
    orgId: organization.id,
  };
  await appoint((await visitor.call('POST /auth/register', form)).user, line);
  return line;
};

test('a new rider subscribes, is boarded and watches the bus come, in Arabic', async () => {
  const line = await lineWithTripDue();
  const [rider, supervisor] = [await openApp('ar'), await openApp('ar')];

  await steps.register(rider, { phone: '٠١٥٠٠٠٠٠٠٠١', organization });
  await steps.subscribeAndPay(rider, line);
  await supervisor.signIn(SUPERVISOR);
  await steps.startTrip(supervisor);
  await steps.approveReceipt(supervisor);
  await steps.board(supervisor, await steps.photographPass(rider));
  const { before, after } = await steps.watchBusMove(rider);

  expect(after).toBeLessThan(before);
});

test('a test login finds a demo bus under way', async () => {
  const app = await openApp('en');
  await app.signIn(TEST_LOGIN);

  await app.press('Track bus');

  expect(await app.see(/^Live · updated/)).toMatch(/(just now|ago)$/);
});

test('one touch opens the pass when the server cannot be reached', async () => {
  const app = await openApp('en');
  await steps.turnOnFingerprint(app, TEST_LOGIN);
  await app.page.route(`${server.url}/**`, (request) => request.abort());

  await app.page.reload();
  await app.press('Touch the sensor');
  await app.press('Boarding pass');

  expect(await app.see(/^Valid until/)).toMatch(/\d{4}$/);
});
