import { PASSWORD } from './people.js';
import { callerWith, visitor, whatsApp } from './server.js';

export const tryLogin = ({ phone }, password = PASSWORD) =>
  visitor.attempt('POST /auth/login', { phone, password });

export const tryRefresh = ({ refreshToken }) =>
  visitor.attempt('POST /auth/refresh', { refreshToken });

export const refresh = ({ refreshToken }) => visitor.call('POST /auth/refresh', { refreshToken });

export const signOut = ({ refreshToken }) => visitor.call('POST /auth/logout', { refreshToken });

export const isSignedIn = async ({ accessToken }) => {
  const { status } = await callerWith(accessToken).attempt('GET /account');
  return status === 200;
};

export const turnOnFingerprint = (person, deviceName = 'Galaxy A15') =>
  person.call('POST /account/fingerprints', { deviceName, password: PASSWORD });

export const tryFingerprint = ({ fingerprintCredential }) =>
  visitor.attempt('POST /auth/refresh', { fingerprintCredential });

export const signInByFingerprint = ({ fingerprintCredential }) =>
  visitor.call('POST /auth/refresh', { fingerprintCredential });

export const requestCode = ({ phone }) => visitor.attempt('POST /auth/reset/request', { phone });

export const codeSentTo = ({ phone }) => whatsApp.messagesTo(phone).at(-1)?.code;

export const tryCode = ({ phone }, code) =>
  visitor.attempt('POST /auth/reset/verify', { phone, code });

export const tryWrongCode = (person) =>
  tryCode(person, codeSentTo(person) === '000000' ? '111111' : '000000');

export const resetTokenFor = async (person) => {
  await requestCode(person);
  const { body } = await tryCode(person, codeSentTo(person));
  return body.resetToken;
};

export const tryNewPassword = (resetToken, password = 'a new password') =>
  visitor.attempt('POST /auth/reset/complete', { resetToken, password });
