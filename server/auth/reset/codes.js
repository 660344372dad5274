import { RESET_CODE_LENGTH } from '../../../domain/limits.js';
import { randomDigits } from '../secrets.js';

export const newCode = () => randomDigits(RESET_CODE_LENGTH);

export const hashCode = ({ phone, code }, tokens) =>
  tokens.keyedHash('reset-code', `${phone}:${code}`);

export const codeMessage = (code) => ({
  ar: `${code} هو رمز إعادة تعيين كلمة المرور في تطبيق محطة. لا تشاركه مع أحد.`,
  en: `${code} is your Mahatta password reset code. Don't share it with anyone.`,
});
