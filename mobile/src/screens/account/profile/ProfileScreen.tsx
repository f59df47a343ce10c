import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { IconDisc } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useIsPremium } from '@/hooks/account/useAccount';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { type Session, useIsSignedIn, useSession } from '@/stores/sessionStore';

import { DOCUMENTS } from '../documents/documents';
import { ThemeCard } from '../settings/ThemeCard';
import { UnitsCard } from '../settings/UnitsCard';
import { DeleteAccountButton } from './DeleteAccountButton';
import { GuestCard } from './GuestCard';
import { PlanCard } from './PlanCard';
import { SignOutButton } from './SignOutButton';

const DOCUMENT_ROWS = [
  { name: 'credits', icon: 'library' },
  { name: 'privacy', icon: 'lock-closed' },
  { name: 'terms', icon: 'document-text' },
] as const;

function Identity({ session }: { session: Session | null }) {
  const isPremium = useIsPremium();
  const accountName = isPremium ? 'Creel Premium' : 'Your account';
  return (
    <View className="flex-row items-center gap-3.5 px-1 pb-2 pt-1">
      <IconDisc
        name={isPremium ? 'star' : 'person'}
        tint={isPremium ? 'caution' : 'surface'}
        size={64}
      />
      <View className="flex-1 gap-1.5">
        <Text variant="heading" color="onBrand">
          {session ? accountName : 'Guest'}
        </Text>
        <View className="flex-row">
          <Pill
            label={session ? (session.email ?? 'Signed in with Apple') : 'Not signed in'}
            tint="surface"
          />
        </View>
      </View>
    </View>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { ProfileFooter } = useServices();
  const session = useSession();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen>
      <Header title="Profile">
        <Identity session={session} />
      </Header>
      <ScreenBody>
        {session?.isExpired && (
          <Notice
            tone="caution"
            title="Your session has expired"
            message="Your log is safe on this phone. Sign in to back it up and identify fish."
          >
            <Button label="Sign in again" isCompact onPress={() => navigation.navigate('SignIn')} />
          </Notice>
        )}
        {session ? <PlanCard /> : <GuestCard />}
        <UnitsCard />
        <ThemeCard />
        <Card className="gap-1 px-4 py-2.5">
          {DOCUMENT_ROWS.map(({ name, icon }) => (
            <DetailRow
              key={name}
              icon={icon}
              tint="neutral"
              title={DOCUMENTS[name].title}
              onPress={() => navigation.navigate('Document', { name })}
            />
          ))}
        </Card>
        {session && <SignOutButton />}
        {isSignedIn && <DeleteAccountButton />}
        {ProfileFooter && <ProfileFooter />}
      </ScreenBody>
    </Screen>
  );
}
