import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';
import { saveSession, useOwnerId, useSession } from '@/stores/sessionStore';

import type { TestLoginKind } from '../fakeApi/accounts';
import { addSampleCatches } from '../sampleCatches/addSampleCatches';
import { expirePlan, requestTestLogin } from './devApi';
import type { FakeBilling, PurchaseOutcome, StoreState } from './fakeBilling';

const LOGIN_LABELS: Record<TestLoginKind, string> = {
  free: 'Free login',
  free_exhausted: 'None-left login',
  premium: 'Premium login',
};
const PURCHASE_LABELS: Record<PurchaseOutcome, string> = {
  success: 'Succeed',
  cancel: 'Cancel purchase',
  failure: 'Fail',
  pending: 'Never finish',
};
const STORE_LABELS: Record<StoreState, string> = {
  available: 'On sale',
  unavailable: 'No plans',
  unreachable: 'Unreachable',
  pending: 'Never load',
};

function ToolGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text variant="caption">{title}</Text>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}

export function DeveloperTools({ billing }: { billing: FakeBilling }) {
  const services = useServices();
  const { transport, secureStore } = services;
  const ownerId = useOwnerId();
  const session = useSession();
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate: runTool } = useMutation({
    mutationFn: async ({ run }: { label: string; run: () => unknown }) => run(),
    onSuccess(_result, { label }) {
      void queryClient.invalidateQueries();
      showToast(`Done: ${label}`);
    },
    onError: (error) => showToast(error.message, 'error'),
  });

  function renderTool(label: string, run: () => unknown) {
    return <Chip key={label} label={label} onPress={() => runTool({ label, run })} />;
  }

  function renderTools<Key extends string>(
    labels: Record<Key, string>,
    run: (key: Key) => unknown,
  ) {
    return (Object.keys(labels) as Key[]).map((key) => renderTool(labels[key], () => run(key)));
  }

  if (!isOpen) {
    return <Button label="Developer tools" variant="link" onPress={() => setIsOpen(true)} />;
  }
  return (
    <Card>
      <SectionTitle title="Developer tools" />
      <ToolGroup title="Sign in to a new account">
        {renderTools(LOGIN_LABELS, async (kind) =>
          saveSession(secureStore, await requestTestLogin(transport, kind)),
        )}
      </ToolGroup>
      <ToolGroup title="Purchases from now on">
        {renderTools(PURCHASE_LABELS, billing.setPurchaseOutcome)}
      </ToolGroup>
      <ToolGroup title="Store">{renderTools(STORE_LABELS, billing.setStoreState)}</ToolGroup>
      <ToolGroup title="Log">
        {renderTool('Load sample catches', () => addSampleCatches(services, ownerId))}
      </ToolGroup>
      {session && (
        <ToolGroup title="This account’s plan">
          {renderTool('Stop renewal', () => billing.cancelRenewal(session.userId))}
          {renderTool('Expire plan', async () => {
            await billing.expireSubscription(session.userId);
            await expirePlan(transport, session.token);
          })}
        </ToolGroup>
      )}
    </Card>
  );
}
