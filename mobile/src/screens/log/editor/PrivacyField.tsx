import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import { PrivacyPicker } from '@/components/catch/PrivacyPicker';
import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { useIsPremium } from '@/hooks/account/useAccount';
import { useSession } from '@/stores/sessionStore';

import type { CatchFormProps } from './useCatchForm';

function LockedPrivacy() {
  const navigation = useNavigation();
  const hasAccount = useSession() !== null;
  return (
    <Card className="p-3">
      <DetailRow
        icon="lock-closed"
        tint="caution"
        title="Your spot stays hidden when shared"
        detail="With Premium you can share it exactly or approximately."
        // Buying would sign a guest in, which closes the editor with its unsaved entries.
        onPress={hasAccount ? () => navigation.navigate('Paywall') : undefined}
      />
    </Card>
  );
}

export function PrivacyField({ form }: CatchFormProps) {
  const { field } = useController({ control: form.control, name: 'privacy' });
  if (!useIsPremium()) return <LockedPrivacy />;
  return <PrivacyPicker value={field.value} onChange={field.onChange} />;
}
