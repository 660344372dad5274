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

const lineWithTripDue = async (supervisorLogin) => {
  const line = await newLine({ organization, name: `Line of ${supervisorLogin.phone}` });
  await newTrip({ line, date: organization.today, departAt: organization.timeNow });
  const form = {
    ...supervisorLogin,
    name: 'Karim Fathy',
    riderType: 'employee',
    orgId: organization.id,
  };
  await appoint((await visitor.call('POST /auth/register', form)).user, line);
  return line;
};

test.each([
  { language: 'en', riderPhone: '01500000001', supervisorPhone: '01500000002' },
  { language: 'ar', riderPhone: '٠١٥٠٠٠٠٠٠٠٣', supervisorPhone: '01500000004' },
])(
  'a new rider subscribes, is boarded and watches the bus come, in $language',
  async ({ language, riderPhone, supervisorPhone }) => {
    const supervisorLogin = { phone: supervisorPhone, password: PASSWORD };
    const line = await lineWithTripDue(supervisorLogin);
    const [rider, supervisor] = [await openApp(language), await openApp(language)];
    await supervisor.signIn(supervisorLogin);
    await steps.startTrip(supervisor);

    await steps.register(rider, { phone: riderPhone, organization });
    await steps.subscribeAndPay(rider, line);
    await supervisor.page.reload();
    await steps.approveReceipt(supervisor);
    await steps.board(supervisor, await steps.photographPass(rider));
    const { before, after } = await steps.watchBusMove(rider);

    expect(after).toBeLessThan(before);
  }
);

test('a test login finds a demo bus under way', async () => {
  const app = await openApp('en');
  await app.signIn(TEST_LOGIN);

  await app.press('Track bus');

  expect(await app.see(/updated/)).toMatch(/^Live/);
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
