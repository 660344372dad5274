export default { signIn: 'تسجيل الدخول' };
