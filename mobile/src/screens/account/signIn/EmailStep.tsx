import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/controls/TextField';
import { FishIllustration } from '@/components/fish/FishIllustration';
import { normalizeEmail } from '@/domain/account/signIn';
import { getSpecies } from '@/domain/species/speciesLibrary';
import type { Login } from '@/services/accounts/types';

import { LegalLinks } from '../documents/LegalLinks';
import { AppleButton } from './AppleButton';
import { StepIntro } from './StepIntro';
import { type CodeDelivery, useCodeRequest } from './useCodeRequest';

interface EmailStepProps {
  emailText: string;
  onChangeEmailText: (text: string) => void;
  onDelivery: (delivery: CodeDelivery) => void;
  onLogin: (login: Login) => Promise<void>;
}

export function EmailStep({ emailText, onChangeEmailText, onDelivery, onLogin }: EmailStepProps) {
  const codeRequest = useCodeRequest(onDelivery);
  const email = normalizeEmail(emailText);

  function sendCode() {
    if (!codeRequest.isPending) codeRequest.requestCode(email);
  }

  return (
    <>
      <StepIntro
        illustration={<FishIllustration species={getSpecies('perca-flavescens')} width={140} />}
        title="Welcome aboard"
      >
        Sign in or create an account to identify fish and back up your log. No password needed.
      </StepIntro>
      <TextField
        label="E-mail"
        placeholder="you@example.com"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        value={emailText}
        error={codeRequest.errorMessage}
        onChangeText={(text) => {
          if (!codeRequest.isPending) codeRequest.clearError();
          onChangeEmailText(text);
        }}
        onSubmitEditing={sendCode}
      />
      <Button label="Send me a code" isLoading={codeRequest.isPending} onPress={sendCode} />
      {codeRequest.isRateLimited && (
        <Button
          label="I already have a code"
          variant="tinted"
          onPress={() => onDelivery({ email, resendAt: 0 })}
        />
      )}
      <AppleButton onLogin={onLogin} />
      <View className="mt-auto flex-row justify-center">
        <LegalLinks />
      </View>
    </>
  );
}
