import { View } from 'react-native';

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
import { SessionNotice } from './SessionNotice';
import { SignOutButton } from './SignOutButton';

const DOCUMENT_ROWS = [
  { name: 'credits', icon: 'library' },
  { name: 'privacy', icon: 'lock-closed' },
  { name: 'terms', icon: 'document-text' },
] as const;

function getAccountName(session: Session | null, isPremium: boolean): string {
  if (session === null) return 'Guest';
  if (session.isDeleted) return 'Deleted account';
  return isPremium ? 'Creel Premium' : 'Your account';
}

function AccountSummary({ session }: { session: Session | null }) {
  const isPremium = useIsPremium();
  return (
    <View className="flex-row items-center gap-3.5 px-1 pb-2 pt-1">
      <IconDisc
        name={isPremium ? 'star' : 'person'}
        tint={isPremium ? 'caution' : 'surface'}
        size={64}
      />
      <View className="flex-1 gap-1.5">
        <Text variant="heading" color="onBrand">
          {getAccountName(session, isPremium)}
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
  const hasAccount = session !== null && !session.isDeleted;
  return (
    <Screen>
      <Header title="Profile">
        <AccountSummary session={session} />
      </Header>
      <ScreenBody>
        <SessionNotice />
        {hasAccount && <PlanCard />}
        {!session && <GuestCard />}
        <Card className="gap-2 px-4 py-3">
          <DetailRow
            icon="download"
            title="Import"
            detail="A spreadsheet, waypoints, photos or a backup"
            onPress={() => navigation.navigate('Import')}
          />
          <DetailRow
            icon="share-outline"
            tint="secondary"
            title="Export"
            detail="Your catches, waypoints or a full backup"
            onPress={() => navigation.navigate('Export')}
          />
        </Card>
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
        {hasAccount && <SignOutButton />}
        {isSignedIn && <DeleteAccountButton />}
        {ProfileFooter && <ProfileFooter />}
      </ScreenBody>
    </Screen>
  );
}
