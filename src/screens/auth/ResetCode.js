import { useSetAtom } from 'jotai';
import { useState } from 'react';

import CodeForm from './components/CodeForm';
import { requestCodeAtom, verifyCodeAtom } from '../../state/signIn/resetCode';

const ResetCode = ({ navigation, route }) => {
  const { phone } = route.params;
  const requestCode = useSetAtom(requestCodeAtom);
  const verifyCode = useSetAtom(verifyCodeAtom);
  const [requestCount, setRequestCount] = useState(1);

  const verify = async (values) => {
    const { resetToken } = await verifyCode(values);
    if (navigation.isFocused()) navigation.replace('NewPassword', { phone, resetToken });
  };

  const requestAgain = async () => {
    await requestCode(phone);
    setRequestCount(requestCount + 1);
  };

  // The key gives each new code an empty form.
  return <CodeForm key={requestCount} phone={phone} onSubmit={verify} onRequest={requestAgain} />;
};

export default ResetCode;
