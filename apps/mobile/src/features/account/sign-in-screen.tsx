import { type ReactNode, useState } from 'react';

import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { useAccount } from './use-account';
import type { SentCode } from './use-code-request';

export function SignInScreen(): ReactNode {
  const account = useAccount();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEditingEmail, setIsEditingEmail] = useState(false);

  function showCodeStep(newSentCode: SentCode): void {
    setSentCode(newSentCode);
    setIsEditingEmail(false);
  }

  if (account.status === 'loading') return <Screen header={<ScreenHeader />} />;
  if (!sentCode || isEditingEmail) {
    return (
      <EmailStep initialEmail={sentCode?.email ?? account.email ?? ''} onSent={showCodeStep} />
    );
  }
  return (
    <CodeStep
      key={sentCode.challenge}
      sentCode={sentCode}
      onResent={showCodeStep}
      onChangeEmail={() => setIsEditingEmail(true)}
    />
  );
}
