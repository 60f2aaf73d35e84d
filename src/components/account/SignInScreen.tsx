import { useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })}
    />
  );
}
