import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { OptionSheet, type SheetOption } from '@/components/dialogs/OptionSheet';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatCatchCount } from '@/domain/catch/logDays';
import {
  type AnnotatedCatch,
  type CatchFilter,
  filterCatches,
} from '@/domain/statistics/annotatedCatch';
import { type Group, rankGroups } from '@/domain/statistics/statistics';

import { getSpeciesName, getSpotName } from './groupNames';

export interface FilterOption extends SheetOption {
  filter: CatchFilter;
}

const FILTERS = {
  period: { title: 'Period', allLabel: 'All time' },
  species: { title: 'Species', allLabel: 'All species' },
  spot: { title: 'Spot', allLabel: 'All spots' },
};
const ALL_KEY = 'all';

type FilterName = keyof typeof FILTERS;
/** A filter without an entry is not applied. */
export type FilterSelection = Partial<Record<FilterName, FilterOption>>;

function createOption(label: string, filter: CatchFilter, count: number): FilterOption {
  return { key: JSON.stringify(filter), label, detail: formatCatchCount(count), filter };
}

function createGroupOptions(groups: Group[], getName: (group: Group) => string): FilterOption[] {
  return groups
    .filter(({ value }) => value !== null)
    .map((group) => createOption(getName(group), group.filter, group.catches.length));
}

function listOptions(
  name: FilterName,
  catches: AnnotatedCatch[],
  currentMonthIndex: number,
): FilterOption[] {
  if (name === 'species')
    return createGroupOptions(rankGroups(catches, 'speciesKey'), getSpeciesName);
  if (name === 'spot') return createGroupOptions(rankGroups(catches, 'spotKey'), getSpotName);
  const monthOptions = ['This month', 'Last month'].map((label, monthsAgo) => {
    const filter = { monthIndex: currentMonthIndex - monthsAgo };
    return createOption(label, filter, filterCatches(catches, filter).length);
  });
  const years = rankGroups(catches, 'year').sort((first, second) => second.value - first.value);
  return [...monthOptions, ...createGroupOptions(years, ({ value }) => String(value))];
}

export function listSelectedOptions(selection: FilterSelection): FilterOption[] {
  return [selection.period, selection.species, selection.spot].filter(
    (option) => option !== undefined,
  );
}

export function combineFilters(selection: FilterSelection): CatchFilter {
  return Object.assign({}, ...listSelectedOptions(selection).map(({ filter }) => filter));
}

interface FilterButtonProps {
  name: FilterName;
  option: FilterOption | undefined;
  onPress: () => void;
}

function FilterButton({ name, option, onPress }: FilterButtonProps) {
  const label = option?.label ?? FILTERS[name].allLabel;
  const color = option ? 'onPrimary' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={`${FILTERS[name].title}: ${label}`}
      className={`min-h-11 max-w-full grow flex-row items-center justify-center gap-1 rounded-full border pl-3.5 pr-2.5 active:opacity-70 ${option ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
      onPress={onPress}
    >
      <Text variant="link" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
      <Icon name="chevron-down" size={14} color={color} />
    </Pressable>
  );
}

interface StatsFiltersProps {
  /** The whole log. */
  catches: AnnotatedCatch[];
  currentMonthIndex: number;
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

export function StatsFilters({
  catches,
  currentMonthIndex,
  selection,
  onChange,
}: StatsFiltersProps) {
  const [openName, setOpenName] = useState<FilterName | null>(null);

  /** The options and their counts follow the two other filters. */
  function renderSheet(name: FilterName) {
    const otherSelection = { ...selection, [name]: undefined };
    const available = filterCatches(catches, combineFilters(otherSelection));
    const allOption = {
      ...createOption(FILTERS[name].allLabel, {}, available.length),
      key: ALL_KEY,
    };
    return (
      <OptionSheet
        title={FILTERS[name].title}
        options={[allOption, ...listOptions(name, available, currentMonthIndex)]}
        selectedKey={selection[name]?.key ?? ALL_KEY}
        onSelect={(option) =>
          onChange(option.key === ALL_KEY ? otherSelection : { ...selection, [name]: option })
        }
        onClose={() => setOpenName(null)}
      />
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {(Object.keys(FILTERS) as FilterName[]).map((name) => (
        <FilterButton
          key={name}
          name={name}
          option={selection[name]}
          onPress={() => setOpenName(name)}
        />
      ))}
      {openName && renderSheet(openName)}
    </View>
  );
}
