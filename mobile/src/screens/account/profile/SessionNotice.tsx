import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { useSession } from '@/stores/sessionStore';

import { DeletedAccountDialog } from './DeletedAccountDialog';

/** Renders nothing unless the server refuses the session. */
export function SessionNotice() {
  const navigation = useNavigation();
  const session = useSession();
  const [isDeciding, setIsDeciding] = useState(false);

  if (session?.isDeleted) {
    return (
      <Notice
        tone="caution"
        title="This account was deleted"
        message="Your log is only on this phone now. You can keep it or erase it."
      >
        <Button label="Keep or erase" isCompact onPress={() => setIsDeciding(true)} />
        {isDeciding && <DeletedAccountDialog onDismiss={() => setIsDeciding(false)} />}
      </Notice>
    );
  }
  if (!session?.isExpired) return null;
  return (
    <Notice
      tone="caution"
      title="Your session has expired"
      message="Your log is safe on this phone. Sign in to back it up and identify fish."
    >
      <Button label="Sign in again" isCompact onPress={() => navigation.navigate('SignIn')} />
    </Notice>
  );
}
