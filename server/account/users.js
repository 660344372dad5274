import { ACCOUNT_CODE_LENGTH } from '../../domain/limits.js';
import { randomDigits } from '../auth/secrets.js';
import { queryOne } from '../database/query.js';
import { Refusal } from '../http/Refusal.js';
import { utcOffsetIn } from '../localTime.js';

export const createUser = async (db, user) => {
  const created = await queryOne(
    db,
    `INSERT INTO users
       (org_id, name, phone, password_hash, role, rider_type, locale, account_code, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (phone) DO NOTHING
     RETURNING id`,
    [
      user.orgId,
      user.name,
      user.phone,
      user.passwordHash,
      user.role,
      user.riderType,
      user.locale,
      randomDigits(ACCOUNT_CODE_LENGTH),
      user.createdAt,
    ]
  );
  if (!created) throw new Refusal(409, 'phone_taken', 'That phone number already has an account.');
  return created.id;
};

export const readUser = async (db, userId, now) => {
  const { timeZone, ...user } = await queryOne(
    db,
    `SELECT users.id, users.name, phone, role, rider_type, org_id, governorate_id, locale,
       account_code, bus_alert_minutes, deletion_requested_at, created_at, time_zone,
       json_build_object(
         'id', org_id, 'name', organizations.name, 'type', type, 'paymentNote', payment_note
       ) AS organization
     FROM users JOIN organizations ON organizations.id = org_id
     WHERE users.id = $1`,
    [userId]
  );
  const utcOffsetMinutes = utcOffsetIn(timeZone, now);
  return { ...user, organization: { ...user.organization, utcOffsetMinutes } };
};
