import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/controls/Button';
import { Card, SectionTitle } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { FREE_QUOTA_LIMIT } from '@/domain/identification/quota';

export function GuestCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <SectionTitle title="With a free account" />
      <DetailRow
        icon="scan"
        tint="secondary"
        title="Identify fish"
        detail={`${FREE_QUOTA_LIMIT} a month, from a photo`}
      />
      <DetailRow
        icon="cloud-upload"
        title="Back up your log"
        detail="A guest’s catches stay on this phone"
      />
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
