import { ACCOUNT_CODE_LENGTH } from '../../domain/limits.js';
import { randomDigits } from '../auth/secrets.js';
import { queryOne } from '../database/query.js';
import { Refusal, signedOut } from '../http/Refusal.js';
import { utcOffsetIn } from '../localTime.js';
import { checkGovernorate } from '../organizations/checkGovernorate.js';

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

/** What `toUser` needs but for `biometric_enabled`, from `users` joined to `organizations`. */
export const USER_COLUMNS = `
  users.id, users.name, phone, role, rider_type, org_id, governorate_id, locale, account_code,
  bus_alert_minutes, deletion_requested_at, created_at, time_zone,
  json_build_object(
    'id', org_id, 'name', organizations.name, 'type', type, 'paymentNote', payment_note
  ) AS organization`;

export const toUser = ({ timeZone, organization, ...user }, now) => ({
  ...user,
  organization: { ...organization, utcOffsetMinutes: utcOffsetIn(timeZone, now) },
});

const SELECT_USER = {
  name: 'read user',
  text: `
    SELECT ${USER_COLUMNS},
      EXISTS (
        SELECT FROM fingerprints WHERE user_id = users.id AND expires_at > $2
      ) AS biometric_enabled
    FROM users JOIN organizations ON organizations.id = org_id
    WHERE users.id = $1`,
};

export const readUser = async (db, userId, now) => {
  const row = await queryOne(db, SELECT_USER, [userId, now]);
  if (!row) throw signedOut();
  return toUser(row, now);
};

export const changeUser = async ({ user, body }, { pool, clock }) => {
  const { name, governorateId, locale, busAlertMinutes } = body;
  if (governorateId) await checkGovernorate(pool, governorateId);

  await pool.query(
    `UPDATE users SET
       name = coalesce($2, name),
       governorate_id = coalesce($3, governorate_id),
       locale = coalesce($4, locale),
       bus_alert_minutes = coalesce($5, bus_alert_minutes)
     WHERE id = $1`,
    [user.id, name, governorateId, locale, busAlertMinutes]
  );
  return readUser(pool, user.id, clock.now());
};
