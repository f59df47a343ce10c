import { View } from 'react-native';

import { ChipGroup, type ChipOption } from '@/components/controls/ChipGroup';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { formatDistance, formatQuantity, formatWeight, type Units } from '@/domain/units/units';
import { useUnits } from '@/hooks/useUnits';
import { useOwnerId } from '@/stores/sessionStore';
import { getUnitChoice, setUnitChoice } from '@/stores/settingsStore';

interface UnitSetting<Name extends keyof Units> {
  title: string;
  options: ChipOption<Units[Name]>[];
  formatExample: (units: Units) => string;
}

const UNIT_SETTINGS: { [Name in keyof Units]: UnitSetting<Name> } = {
  length: {
    title: 'Length',
    options: [
      { value: 'cm', label: 'cm' },
      { value: 'in', label: 'in' },
    ],
    formatExample: (units) => formatQuantity('length', 48, units),
  },
  weight: {
    title: 'Weight',
    options: [
      { value: 'kg', label: 'kg' },
      { value: 'lb', label: 'lb, oz' },
    ],
    formatExample: (units) => formatWeight(1.9, units),
  },
  temperature: {
    title: 'Temperature',
    options: [
      { value: 'celsius', label: '°C' },
      { value: 'fahrenheit', label: '°F' },
    ],
    formatExample: (units) => formatQuantity('temperature', 18, units),
  },
  speed: {
    title: 'Wind',
    options: [
      { value: 'kph', label: 'kph' },
      { value: 'mph', label: 'mph' },
      { value: 'knots', label: 'knots' },
    ],
    formatExample: (units) => formatQuantity('speed', 20, units),
  },
  pressure: {
    title: 'Pressure',
    options: [
      { value: 'mb', label: 'mb' },
      { value: 'inHg', label: 'inHg' },
    ],
    formatExample: (units) => formatQuantity('pressure', 1014, units),
  },
  precipitation: {
    title: 'Rain',
    options: [
      { value: 'mm', label: 'mm' },
      { value: 'in', label: 'in' },
    ],
    formatExample: (units) => formatQuantity('precipitation', 2.5, units),
  },
  height: {
    title: 'Tide height',
    options: [
      { value: 'm', label: 'm' },
      { value: 'ft', label: 'ft' },
    ],
    formatExample: (units) => formatQuantity('height', 1.7, units),
  },
  distance: {
    title: 'Distance',
    options: [
      { value: 'km', label: 'km' },
      { value: 'mi', label: 'miles' },
    ],
    formatExample: (units) => formatDistance(3.2, units),
  },
};

const SECTIONS: { title: string; names: (keyof Units)[] }[] = [
  { title: 'Fish', names: ['length', 'weight'] },
  { title: 'Weather', names: ['temperature', 'speed', 'pressure', 'precipitation'] },
  { title: 'Tides and map', names: ['height', 'distance'] },
];

function UnitRow<Name extends keyof Units>({ name }: { name: Name }) {
  const units = useUnits();
  const ownerId = useOwnerId();
  const { title, options, formatExample } = UNIT_SETTINGS[name];

  function selectUnit(unit: Units[Name]) {
    const { preset, overrides } = getUnitChoice(ownerId);
    setUnitChoice(ownerId, { preset, overrides: { ...overrides, [name]: unit } });
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-divider pt-2">
      <View>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption">{formatExample(units)}</Text>
      </View>
      <ChipGroup label={title} options={options} value={units[name]} onChange={selectUnit} />
    </View>
  );
}

export function UnitsScreen() {
  return (
    <Screen>
      <Header title="Units" />
      <ScreenBody>
        {SECTIONS.map(({ title, names }) => (
          <Card key={title} className="gap-2 px-4 py-3">
            <SectionTitle title={title} />
            {names.map((name) => (
              <UnitRow key={name} name={name} />
            ))}
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
