import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { FieldError } from '@/components/controls/TextField';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { LOGIN_CODE_LENGTH } from '@/domain/account/signIn';
import { useApi } from '@/hooks/useApi';
import { verifyLoginCode } from '@/services/accounts/accountApi';
import type { Login } from '@/services/accounts/types';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

import { CodeInput } from './CodeInput';
import { StepIntro } from './StepIntro';
import { type CodeDelivery, useCodeRequest } from './useCodeRequest';
import { useSecondsUntil } from './useSecondsUntil';

interface CodeStepProps {
  delivery: CodeDelivery;
  /** Lets the server repeat a reply that was lost. */
  attemptId: string;
  onDelivery: (delivery: CodeDelivery) => void;
  onLogin: (login: Login) => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep(props: CodeStepProps) {
  const { delivery, attemptId, onDelivery, onLogin, onChangeEmail } = props;
  const api = useApi();
  const [code, setCode] = useState('');
  const resendWaitSeconds = useSecondsUntil(delivery.resendAt);
  const resend = useCodeRequest((newDelivery) => {
    showToast('New code sent');
    onDelivery(newDelivery);
  });
  const verification = useMutation({
    mutationFn: async (typedCode: string) =>
      onLogin(await verifyLoginCode(api, delivery.email, typedCode, attemptId)),
    // A refused code is cleared; after a network error it stays, so that it can be sent again.
    onError: (error) => !describeError(error).canRetry && setCode(''),
  });

  function changeCode(newCode: string) {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    verification.reset();
    if (newCode.length === LOGIN_CODE_LENGTH) verification.mutate(newCode);
  }

  return (
    <>
      <StepIntro illustration={<Icon name="mail-unread" size={44} />} title="Check your inbox">
        Enter the {LOGIN_CODE_LENGTH}-digit code we sent to{'\n'}
        <Text variant="rowTitle">{delivery.email}</Text>
      </StepIntro>
      <CodeInput code={code} hasError={verification.isError} onChange={changeCode} />
      {verification.isError && <FieldError message={describeError(verification.error).message} />}
      <Button
        label="Verify code"
        isDisabled={code.length < LOGIN_CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <View>
        {resendWaitSeconds > 0 ? (
          <Text color="textMuted" className="py-3 text-center">
            Send a new code in {resendWaitSeconds} s
          </Text>
        ) : (
          <Button
            label="Send a new code"
            variant="link"
            isLoading={resend.isPending}
            onPress={() => resend.requestCode(delivery.email)}
          />
        )}
        <FieldError message={resend.errorMessage} />
        <Button label="Use a different e-mail" variant="link" onPress={onChangeEmail} />
      </View>
    </>
  );
}
