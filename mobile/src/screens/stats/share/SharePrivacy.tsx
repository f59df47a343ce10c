import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { PrivacyPicker } from '@/components/catch/PrivacyPicker';
import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { updateCatch } from '@/database/catchWrites';
import type { Catch, Privacy } from '@/domain/catch/catch';
import { useIsPremium } from '@/hooks/account/useAccount';
import { useWriteContext } from '@/hooks/log/useDatabase';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

/** Says what the card reveals. A premium user's choice is saved to the catch at once. */
export function SharePrivacy({ record }: { record: Catch }) {
  const navigation = useNavigation();
  const context = useWriteContext();
  const isPremium = useIsPremium();
  const saving = useMutation({
    mutationFn: (privacy: Privacy) => updateCatch(context, record.id, { privacy }),
    onError: (error) => showToast(describeError(error).message, 'error'),
  });
  if (isPremium) return <PrivacyPicker value={record.privacy} onChange={saving.mutate} />;
  return (
    <Card className="p-3">
      <DetailRow
        icon="eye-off"
        tint="success"
        title="Location: hidden"
        detail="Only species and date are on the card. Premium adds size, bait and, if you choose, the spot."
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
