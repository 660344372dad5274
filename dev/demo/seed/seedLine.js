import { stopsOf } from '../data/routes.js';

export const PLAN_DAYS = { monthly: 30, semester: 120 };

/** Creates a line, and gives it with its `stops` and its `plans` by kind. */
export const seedLine = async (
  admin,
  { id, number, name, direction, governorate, route, prices }
) => {
  const governorates = await admin.call('GET /governorates');
  const governorateId = governorates.items.find(({ code }) => code === governorate).id;
  const line = await admin.call('POST /admin/lines', {
    id,
    number,
    name,
    direction,
    governorateId,
  });

  const stops = [];
  for (const stop of stopsOf(route)) {
    stops.push(await admin.call(`POST /admin/lines/${line.id}/stops`, stop));
  }

  const plans = {};
  for (const [kind, price] of Object.entries(prices)) {
    const plan = { kind, price, currency: 'EGP', durationDays: PLAN_DAYS[kind] };
    plans[kind] = await admin.call(`POST /admin/lines/${line.id}/plans`, plan);
  }

  return { ...line, stops, plans };
};
