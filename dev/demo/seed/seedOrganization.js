import { seedLine } from './seedLine.js';
import { STORIES } from './stories.js';
import { DAY } from '../../../domain/time.js';
import { readPhone } from '../../../domain/typing.js';
import { createOrganization } from '../../../server/organizations/createOrganization.js';
import { createCaller } from '../../createCaller.js';
import { DEMO_PASSWORD, DEMO_TIME_ZONE } from '../data/organizations.js';
import { signInAs } from '../signInAs.js';

const FOUNDED_AGO = 40 * DAY;

const found = async ({ organization, apiUrl, services }) => {
  const { name, type, paymentNote, admin } = organization;
  const firstAdmin = { name: admin.name, phone: readPhone(admin.phone), password: DEMO_PASSWORD };
  await createOrganization({ name, type, timeZone: DEMO_TIME_ZONE, admin: firstAdmin }, services);

  const signedInAdmin = await signInAs(apiUrl, admin);
  await signedInAdmin.call('PATCH /admin/organization', { paymentNote });
  return signedInAdmin;
};

const register = async ({ organization, apiUrl, line }, { name, phone }) => {
  const { riderType, locale } = organization;
  const form = { name, phone, password: DEMO_PASSWORD, riderType, locale, orgId: line.orgId };
  await createCaller(apiUrl).call('POST /auth/register', form);

  const person = await signInAs(apiUrl, { phone });
  await person.call('PATCH /account', { governorateId: line.governorateId });
  return person;
};

// The demo buses have an admin of their own, so that nothing done to a test login stops them.
const addDispatcher = async (scene) => {
  const { id } = await register(scene, scene.organization.dispatcher);
  await scene.services.pool.query(`UPDATE users SET role = 'admin' WHERE id = $1`, [id]);
};

const addSupervisors = async (scene, admin) => {
  const { supervisors, lines } = scene.organization;
  for (const supervisor of supervisors) {
    const { phone, accountCode } = await register(scene, supervisor);
    for (const line of lines.filter(({ number }) => supervisor.lineNumbers.includes(number))) {
      await admin.call(`POST /admin/lines/${line.id}/supervisors`, { phone, accountCode });
    }
  }
};

const addRiders = async (scene, supervisor) => {
  const { organization, line, clock } = scene;
  const pickupStops = line.stops.slice(0, -2);
  for (const [index, person] of [...organization.riders, ...organization.otherRiders].entries()) {
    const { daysAgo, play } = STORIES[person.story];
    clock.turnBack(daysAgo * DAY);
    const rider = await register(scene, person);
    const pickupStop = pickupStops[person.pickup ?? index % pickupStops.length];
    await play({ ...scene, rider, supervisor, pickupStop });
  }
};

const postNotices = async ({ organization, line, clock }, supervisor) => {
  for (const [index, text] of organization.notices.entries()) {
    clock.turnBack((organization.notices.length - index) * DAY);
    await supervisor.call('POST /notices', { lineId: line.id, text });
  }
};

/** Plays an organization's first weeks through the API. */
export const seedOrganization = async (organization, { apiUrl, services, clock }) => {
  clock.turnBack(FOUNDED_AGO);
  const admin = await found({ organization, apiUrl, services });

  const lines = [];
  for (const line of organization.lines) lines.push(await seedLine(admin, line));
  const [line] = lines;
  await admin.call('PATCH /account', {
    governorateId: line.governorateId,
    locale: organization.locale,
  });

  const scene = { organization, apiUrl, services, clock, line };
  await addDispatcher(scene);
  await addSupervisors(scene, admin);
  const supervisor = await signInAs(apiUrl, organization.supervisors[0]);
  await addRiders(scene, supervisor);
  await postNotices(scene, supervisor);
};
