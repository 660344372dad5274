import { newPhone, newRider, PASSWORD, signIn } from '../people.js';
import { codeSentTo, requestCode, resetTokenFor, turnOnFingerprint } from '../signIn.js';

const withRefreshToken = async ({ rider }) => {
  const { session } = await signIn(rider);
  return { body: { refreshToken: session.refreshToken } };
};

export const accountRequests = {
  'GET /health': () => ({}),
  'GET /organizations': () => ({}),
  'GET /governorates': () => ({}),

  'POST /auth/register': ({ organization }) => ({
    body: {
      name: 'Mona Adel',
      phone: newPhone(),
      password: PASSWORD,
      riderType: 'student',
      orgId: organization.id,
      locale: 'ar',
    },
  }),
  'POST /auth/login': ({ rider }) => ({
    body: { phone: rider.phone, password: PASSWORD, fingerprintId: null },
  }),
  'POST /auth/refresh': withRefreshToken,
  'POST /auth/logout': withRefreshToken,
  'POST /auth/reset/request': async ({ organization }) => {
    const { phone } = await newRider({ organization });
    return { body: { phone } };
  },
  'POST /auth/reset/verify': async ({ organization }) => {
    const person = await newRider({ organization });
    await requestCode(person);
    return { body: { phone: person.phone, code: codeSentTo(person) } };
  },
  'POST /auth/reset/complete': async ({ organization }) => {
    const resetToken = await resetTokenFor(await newRider({ organization }));
    return { body: { resetToken, password: 'a new password' } };
  },

  'GET /account': ({ rider }) => ({ by: rider }),
  'PATCH /account': ({ rider, line }) => ({
    by: rider,
    body: { name: 'Mona', governorateId: line.governorateId, locale: 'ar', busAlertMinutes: 10 },
  }),
  'POST /account/password': async ({ organization }) => ({
    by: await newRider({ organization }),
    body: { currentPassword: PASSWORD, newPassword: 'a new password' },
  }),
  'GET /account/fingerprints': ({ rider }) => ({ by: rider }),
  'POST /account/fingerprints': ({ rider }) => ({
    by: rider,
    body: { deviceName: 'Galaxy A15', password: PASSWORD },
  }),
  'DELETE /account/fingerprints/:id': async ({ rider }) => {
    const { id } = await turnOnFingerprint(rider, 'An old phone');
    return { by: rider, params: { id } };
  },
  'POST /account/deletion-request': async ({ organization }) => ({
    by: await newRider({ organization }),
  }),
};
