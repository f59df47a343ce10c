import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Header } from '@/components/layout/Header';
import { Screen, useBottomPadding } from '@/components/layout/Screen';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/stores/sessionStore';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { CodeDelivery } from './useCodeRequest';
import { useSignInCompletion } from './useSignInCompletion';

/** Keeps the field's error and the button under it above the keyboard. */
const KEYBOARD_OFFSET = 120;

export function SignInScreen() {
  const { random } = useServices();
  const session = useSession();
  const paddingBottom = useBottomPadding();
  const [emailText, setEmailText] = useState(session?.email ?? '');
  const [attemptId] = useState(() => random.createUuid());
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);
  const { completeSignIn, transferDialog } = useSignInCompletion();
  return (
    <Screen>
      <Header title="Sign in" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, gap: 12, padding: 24, paddingBottom }}
      >
        {delivery ? (
          <CodeStep
            // A new code starts with empty boxes and no error.
            key={delivery.resendAt}
            delivery={delivery}
            attemptId={attemptId}
            onDelivery={setDelivery}
            onLogin={completeSignIn}
            onChangeEmail={() => setDelivery(null)}
          />
        ) : (
          <EmailStep
            emailText={emailText}
            onChangeEmailText={setEmailText}
            onDelivery={setDelivery}
            onLogin={completeSignIn}
          />
        )}
      </KeyboardAwareScrollView>
      {transferDialog}
    </Screen>
  );
}
