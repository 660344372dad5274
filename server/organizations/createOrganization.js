import { createUser } from '../account/users.js';
import { hashPassword } from '../auth/passwords.js';
import { inTransaction, queryOne } from '../database/query.js';

export const createOrganization = async ({ name, type, timeZone, admin }, { pool, clock }) => {
  const passwordHash = await hashPassword(admin.password);

  return inTransaction(pool, async (db) => {
    const organization = await queryOne(
      db,
      `INSERT INTO organizations (name, type, time_zone) VALUES ($1, $2, $3)
       ON CONFLICT (name) DO NOTHING
       RETURNING id, name, type`,
      [name, type, timeZone]
    );
    if (!organization) throw new Error(`There is already an organization named ${name}.`);

    await createUser(db, {
      orgId: organization.id,
      name: admin.name,
      phone: admin.phone,
      passwordHash,
      role: 'admin',
      riderType: 'employee',
      locale: 'ar',
      createdAt: clock.now(),
    });
    return organization;
  });
};
