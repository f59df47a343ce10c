import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { OptionSheet, type SheetOption } from '@/components/dialogs/OptionSheet';
import { Icon } from '@/components/Icon';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import {
  assignColumn,
  KIND_FIELDS,
  listOtherColumns,
  type Mapping,
} from '@/domain/import/csv/mapping';
import { type CsvTable, listColumnValues } from '@/domain/import/csv/table';
import { shortenText } from '@/domain/import/importedText';

import { CheckMark } from '../CheckMark';
import { FIELD_LABELS, MAIN_FIELDS, type ShownField } from './mappingText';

const SAMPLE = { rowCount: 50, valueCount: 3 };
const MAX_OPTION_DETAIL_LENGTH = 16;
const NO_COLUMN_LABEL = 'Not in this file';

function formatSample(table: CsvTable, columns: number[]): string {
  const values = listColumnValues(
    { ...table, rows: table.rows.slice(0, SAMPLE.rowCount) },
    columns,
  );
  return values.slice(0, SAMPLE.valueCount).join(' · ').replaceAll('\n', ' ') || 'Empty';
}

function listColumnOptions(table: CsvTable): (SheetOption & { column: number | null })[] {
  return [
    { key: 'none', label: NO_COLUMN_LABEL, column: null },
    ...table.headers.map((label, column) => ({
      key: String(column),
      label,
      detail: shortenText(formatSample(table, [column]), MAX_OPTION_DETAIL_LENGTH),
      column,
    })),
  ];
}

interface ColumnsCardProps {
  table: CsvTable;
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
}

export function ColumnsCard({ table, mapping, onChange }: ColumnsCardProps) {
  const { kind, columns, keepsOtherColumns } = mapping;
  const [pickedField, setPickedField] = useState<ShownField | null>(null);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const fields = (Object.keys(FIELD_LABELS) as ShownField[])
    .filter((field) => KIND_FIELDS[kind].includes(field))
    .filter((field) => showsAllFields || columns[field] || MAIN_FIELDS[kind].includes(field));
  const otherHeaders = listOtherColumns(table, mapping).map((column) => table.headers[column]);

  function renderField(field: ShownField) {
    const fieldColumns = columns[field];
    const header =
      fieldColumns?.map((column) => table.headers[column]).join(', or ') ?? NO_COLUMN_LABEL;
    return (
      <Pressable
        key={field}
        role="button"
        aria-label={`${FIELD_LABELS[field]}: ${header}`}
        onPress={() => setPickedField(field)}
        className="min-h-[52px] flex-row items-center gap-3 border-t border-divider py-1.5 active:opacity-70"
      >
        <Text variant="rowTitle" className="w-[36%]">
          {FIELD_LABELS[field]}
        </Text>
        <View className="flex-1">
          <Text variant={fieldColumns ? 'link' : 'caption'} numberOfLines={2}>
            {header}
          </Text>
          {fieldColumns && (
            <Text variant="caption" numberOfLines={1}>
              {formatSample(table, fieldColumns)}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="iconMuted" />
      </Pressable>
    );
  }

  return (
    <Card className="px-4 pb-2 pt-4">
      <View className="pb-3">
        <SectionTitle title="Columns" detail="Tap one to change it" />
      </View>
      {fields.map(renderField)}
      {!showsAllFields && (
        <Button
          variant="link"
          icon="chevron-down"
          label="More fields"
          onPress={() => setShowsAllFields(true)}
        />
      )}
      {otherHeaders.length > 0 && (
        <Pressable
          role="checkbox"
          aria-label="Keep the other columns in the notes"
          aria-checked={keepsOtherColumns}
          onPress={() => onChange({ ...mapping, keepsOtherColumns: !keepsOtherColumns })}
          className="min-h-14 flex-row items-center gap-3 border-t border-divider py-3 active:opacity-70"
        >
          <CheckMark isChecked={keepsOtherColumns} />
          <View className="flex-1">
            <Text variant="rowTitle">Keep the other columns in the notes</Text>
            <Text variant="caption" numberOfLines={2}>
              {otherHeaders.join(', ')}
            </Text>
          </View>
        </Pressable>
      )}
      {pickedField && (
        <OptionSheet
          title={`Column for ${FIELD_LABELS[pickedField].toLowerCase()}`}
          options={listColumnOptions(table)}
          selectedKey={String(columns[pickedField]?.[0] ?? 'none')}
          onSelect={({ column }) => onChange(assignColumn(table, mapping, pickedField, column))}
          onClose={() => setPickedField(null)}
        />
      )}
    </Card>
  );
}
