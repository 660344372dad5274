import { newOrganization, newRider } from './people.js';
import { visitor } from './server.js';

/** Four stops due north of each other, about 1.1 km and five minutes apart. */
export const STOPS = [
  { name: 'A', lat: 30.0, lng: 31.2, scheduledOffsetMin: 0 },
  { name: 'B', lat: 30.01, lng: 31.2, scheduledOffsetMin: 5 },
  { name: 'C', lat: 30.02, lng: 31.2, scheduledOffsetMin: 10 },
  { name: 'D', lat: 30.03, lng: 31.2, scheduledOffsetMin: 15 },
];

export const MONTHLY_PLAN = { kind: 'monthly', price: 600, currency: 'EGP', durationDays: 30 };

export const governorateNamed = async (nameEn) => {
  const { items } = await visitor.call('GET /governorates');
  return items.find((governorate) => governorate.nameEn === nameEn);
};

/** A line with its `organization`, its `stops` and a monthly `plan`. */
export const newLine = async ({
  organization,
  governorate = 'Cairo',
  name = 'Nasr City',
  stops = STOPS,
} = {}) => {
  const owner = organization ?? (await newOrganization());
  const { admin } = owner;
  const { id: governorateId } = await governorateNamed(governorate);
  const form = { governorateId, name, direction: 'to_site' };
  const { id } = await admin.call('POST /admin/lines', form);

  const addedStops = [];
  for (const stop of stops)
    addedStops.push(await admin.call(`POST /admin/lines/${id}/stops`, stop));
  const plan = await admin.call(`POST /admin/lines/${id}/plans`, MONTHLY_PLAN);

  const line = await admin.call(`GET /lines/${id}`);
  return { ...line, organization: owner, stops: addedStops, plan };
};

export const appoint = ({ phone, accountCode }, line) =>
  line.organization.admin.call(`POST /admin/lines/${line.id}/supervisors`, { phone, accountCode });

export const newSupervisor = async ({ line, name = 'Karim Fathy' }) => {
  const person = await newRider({ organization: line.organization, name });
  return { ...person, ...(await appoint(person, line)) };
};
