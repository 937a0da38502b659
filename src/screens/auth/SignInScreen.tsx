import { useState, type ReactElement } from 'react';

import { useCodeRequests } from '../shared/account/useCodeRequests';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';

export function SignInScreen(): ReactElement {
  const codes = useCodeRequests();
  const [phone, setPhone] = useState('');
  const [step, setStep] = useState<'phone' | 'code'>('phone');

  if (step === 'code')
    return <CodeStep phone={phone} codes={codes} onBack={() => setStep('phone')} />;
  return (
    <PhoneStep
      initialPhone={phone}
      codes={codes}
      onContinue={(chosen) => {
        setPhone(chosen);
        setStep('code');
      }}
    />
  );
}
