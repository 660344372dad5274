import { MONTHLY_PLAN, newLine } from '../../support/lines.js';
import { setUpServer } from '../../support/server.js';
import { unpaidRider } from '../../support/subscriptions.js';

setUpServer();

test('lists the shortest plan first', async () => {
  const { id, organization } = await newLine();
  const semester = { kind: 'semester', price: 2200, currency: 'EGP', durationDays: 120 };
  await organization.admin.call(`POST /admin/lines/${id}/plans`, semester);

  const { items } = await organization.admin.call(`GET /lines/${id}/plans`);

  expect(items).toMatchObject([MONTHLY_PLAN, semester]);
});

test('answers an id sent again with the first plan', async () => {
  const { id, plan, organization } = await newLine();

  const again = await organization.admin.call(`POST /admin/lines/${id}/plans`, {
    ...plan,
    price: 1,
  });

  expect(again).toEqual(plan);
});

test('takes a new price typed in Arabic digits', async () => {
  const { plan, organization } = await newLine();

  const changed = await organization.admin.call(`PATCH /admin/plans/${plan.id}`, {
    price: '١٬٥٠٠٫٥٠',
  });

  expect(changed).toEqual({ ...plan, price: 1500.5 });
});

test('leaves a line without a monthly fee once that plan is deleted', async () => {
  const { id, plan, organization } = await newLine();

  await organization.admin.call(`DELETE /admin/plans/${plan.id}`);

  const line = await organization.admin.call(`GET /lines/${id}`);
  expect(line).toMatchObject({ monthlyPrice: null, currency: null });
});

test('keeps a plan that has subscriptions', async () => {
  const { line } = await unpaidRider();

  const { body } = await line.organization.admin.attempt(`DELETE /admin/plans/${line.plan.id}`);

  expect(body).toMatchObject({ code: 'in_use', usedBy: 'subscriptions', count: 1 });
});
