import { useQueryClient } from '@tanstack/react-query';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { Card, SectionTitle } from '@/components/layout/Card';
import type { UnitSystem } from '@/domain/units/units';
import { ACCOUNT_QUERY_KEY } from '@/hooks/account/useAccount';
import { useUnits } from '@/hooks/useUnits';
import { unsentUnits } from '@/services/accounts/accountStorage';
import { useSession } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';

const OPTIONS = [
  { units: 'metric', label: 'cm / kg' },
  { units: 'imperial', label: 'in / lb' },
] as const;

export function UnitsCard() {
  const currentUnits = useUnits();
  const session = useSession();
  const queryClient = useQueryClient();

  async function selectUnits(units: UnitSystem) {
    useSettingsStore.setState({ units });
    if (!session) return;
    void queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
    await unsentUnits.write(session.userId, units);
    await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }

  return (
    <Card className="px-4 py-3">
      <SectionTitle title="Units">
        <View role="radiogroup" aria-label="Units" className="flex-row gap-2">
          {OPTIONS.map(({ units, label }) => (
            <Chip
              key={units}
              label={label}
              isSelected={units === currentUnits}
              onPress={() => selectUnits(units)}
            />
          ))}
        </View>
      </SectionTitle>
    </Card>
  );
}
