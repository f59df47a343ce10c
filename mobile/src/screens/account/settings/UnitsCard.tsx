import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { Card, SectionTitle } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import type { UnitPreset } from '@/domain/units/presets';
import { getDisplayUnit, type Units } from '@/domain/units/units';
import { ACCOUNT_QUERY_KEY } from '@/hooks/account/useAccount';
import { useUnits } from '@/hooks/useUnits';
import { unsentUnits } from '@/services/accounts/accountStorage';
import { useOwnerId, useSession } from '@/stores/sessionStore';
import { setUnitChoice } from '@/stores/settingsStore';

const PRESET_OPTIONS = [
  { value: 'metric', label: 'cm / kg' },
  { value: 'imperial', label: 'in / lb' },
] as const;

const SUMMARY_QUANTITIES = ['temperature', 'speed', 'pressure', 'height'] as const;

/** The preset whose label is true of `units`; undefined for a mix such as cm with lb. */
function findPreset({ length, weight }: Units): UnitPreset | undefined {
  if (length === 'cm' && weight === 'kg') return 'metric';
  if (length === 'in' && weight === 'lb') return 'imperial';
  return undefined;
}

export function UnitsCard() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const units = useUnits();
  const ownerId = useOwnerId();
  const hasAccount = useSession() !== null;
  const symbols = SUMMARY_QUANTITIES.map((quantity) => getDisplayUnit(quantity, units).symbol);

  async function selectPreset(preset: UnitPreset) {
    setUnitChoice(ownerId, { preset, overrides: {} });
    if (!hasAccount) return;
    void queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
    await unsentUnits.write(ownerId, preset);
    await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }

  return (
    <Card className="gap-2 px-4 py-3">
      <SectionTitle title="Units">
        <ChipGroup
          label="Units"
          options={PRESET_OPTIONS}
          value={findPreset(units)}
          onChange={selectPreset}
        />
      </SectionTitle>
      <DetailRow
        icon="options"
        title="Choose each unit"
        detail={symbols.join(' · ')}
        onPress={() => navigation.navigate('Units')}
      />
    </Card>
  );
}
