import { useMutation, useQuery } from '@tanstack/react-query';

import { Button } from '@/components/controls/Button';
import { FieldError } from '@/components/controls/TextField';
import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import type { Login } from '@/services/accounts/types';
import { describeError } from '@/services/errorDescriptions';

/** Hidden unless the server has Apple sign-in configured. */
export function AppleButton({ onLogin }: { onLogin: (login: Login) => Promise<void> }) {
  const { appleSignIn } = useServices();
  const api = useApi();
  const { data: isAvailable } = useQuery({
    queryKey: ['isAppleSignInAvailable'],
    queryFn: () => appleSignIn.isAvailable(api),
  });
  const signIn = useMutation({
    async mutationFn() {
      const login = await appleSignIn.signIn(api);
      if (login) await onLogin(login);
    },
  });

  if (!isAvailable) return null;
  return (
    <>
      <Button
        label="Continue with Apple"
        icon="logo-apple"
        variant="contrast"
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      {signIn.isError && <FieldError message={describeError(signIn.error).message} />}
    </>
  );
}
