import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { DiscardChangesDialog } from '@/components/dialogs/DiscardChangesDialog';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import {
  findMissingField,
  guessMapping,
  listSettings,
  type Mapping,
  type Setting,
} from '@/domain/import/csv/mapping';
import { readTable } from '@/domain/import/csv/readTable';
import type { CsvTable } from '@/domain/import/csv/table';
import { quoteValue } from '@/domain/import/importedText';
import { ignoreProgress } from '@/domain/progress';
import { useServices } from '@/hooks/useServices';

import { ProgressOverlay } from '../TaskProgress';
import { describeTransferError, formatCount } from '../transferText';
import type { Task } from '../useTask';
import { ColumnsCard } from './ColumnsCard';
import { FIELD_LABELS, KIND_OPTIONS, SETTING_TEXTS } from './mappingText';
import { CatchPreviewRow, ProblemRow, WaypointPreviewRow } from './previewRows';
import { FileCard } from './reviewParts';

const PREVIEW_ROW_COUNT = 3;

interface MappingProps {
  table: CsvTable;
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
}

function SettingField({
  setting,
  mapping,
  onChange,
}: Omit<MappingProps, 'table'> & { setting: Setting }) {
  const { name, header, example } = setting;
  const { question, options } = SETTING_TEXTS[name];
  return (
    <View className="gap-2">
      <View>
        <Text variant="rowTitle">{question}</Text>
        <Text variant="caption">{`${quoteValue(example)} in the column ${quoteValue(header)}`}</Text>
      </View>
      <ChipGroup<string | null>
        label={question}
        options={options}
        value={mapping[name]}
        onChange={(value) => onChange({ ...mapping, [name]: value })}
      />
    </View>
  );
}

function KindField({ table, mapping, onChange }: MappingProps) {
  return (
    <View className="gap-2">
      <Text variant="rowTitle">What does each row hold?</Text>
      <ChipGroup
        label="What does each row hold?"
        options={KIND_OPTIONS}
        value={mapping.kind}
        onChange={(kind) => kind !== mapping.kind && onChange(guessMapping(table, kind))}
      />
    </View>
  );
}

function PreviewRows({ table, mapping }: Omit<MappingProps, 'onChange'>) {
  const { clock } = useServices();
  const rows = table.rows.slice(0, PREVIEW_ROW_COUNT);
  const { data: reading } = useQuery({
    queryKey: ['importPreview', rows, mapping],
    queryFn: () => readTable({ ...table, rows }, mapping, clock.now(), ignoreProgress),
    placeholderData: (previous) => previous,
    gcTime: 0,
  });
  return (
    <>
      {reading?.kind === 'catches' &&
        reading.rows.map((row) => <CatchPreviewRow key={row.id} row={row} mapping={mapping} />)}
      {reading?.kind === 'waypoints' &&
        reading.waypoints.map((waypoint) => (
          <WaypointPreviewRow key={waypoint.id} waypoint={waypoint} />
        ))}
      {reading?.problems.map((problem, index) => (
        <ProblemRow key={index} problem={problem} />
      ))}
    </>
  );
}

interface MappingStepProps extends MappingProps {
  fileName: string;
  reading: Task<Mapping, unknown>;
  /** True when leaving would lose the spots and species chosen in the next step. */
  hasChoices: boolean;
}

/** Shows what was guessed beside a preview, and asks what the file leaves open. */
export function MappingStep({ fileName, reading, hasChoices, ...props }: MappingStepProps) {
  const { table, mapping, onChange } = props;
  const settings = useMemo(() => listSettings(table, mapping.columns), [table, mapping.columns]);
  const openSettings = settings.filter(({ name }) => mapping[name] === null);
  // A question stays in its card once it is answered, so that nothing moves under the finger.
  const [askedNames, setAskedNames] = useState(openSettings.map(({ name }) => name));
  if (openSettings.some(({ name }) => !askedNames.includes(name))) {
    setAskedNames([...askedNames, ...openSettings.map(({ name }) => name)]);
  }
  const questions = settings.filter(({ name }) => askedNames.includes(name));
  const guesses = settings.filter(({ name }) => !askedNames.includes(name));
  const missingField = findMissingField(mapping);
  const canPreview = mapping.dateOrder !== null && mapping.hemispheres !== null && !missingField;

  function renderSetting(setting: Setting) {
    return (
      <SettingField key={setting.name} setting={setting} mapping={mapping} onChange={onChange} />
    );
  }

  return (
    <Screen>
      <Header title="Columns" />
      <ScreenBody>
        <FileCard
          name={fileName}
          detail={`${formatCount(table.rows.length, 'row')} · step 1 of 2`}
        />
        {missingField && (
          <Notice
            tone="caution"
            title={`Which column has the ${FIELD_LABELS[missingField].toLowerCase()}?`}
            message="Creel didn’t recognise it. Choose it under Columns."
          >
            <KindField {...props} />
          </Notice>
        )}
        {questions.length > 0 && (
          <Card className="gap-4 p-4">
            <SectionTitle title="The file doesn’t say">
              {openSettings.length > 0 ? (
                <Pill tint="caution" label={`${openSettings.length} to answer`} />
              ) : (
                <Pill tint="success" icon="checkmark" label="Answered" />
              )}
            </SectionTitle>
            {questions.map(renderSetting)}
          </Card>
        )}
        <Card>
          <SectionTitle title="Preview" detail="The first rows" />
          {canPreview ? (
            <PreviewRows table={table} mapping={mapping} />
          ) : (
            <Text color="textMuted">It appears once you have answered above.</Text>
          )}
        </Card>
        <ColumnsCard {...props} />
        {!missingField && (
          <Card className="gap-4 p-4">
            <SectionTitle title="How it is read" />
            <KindField {...props} />
            {guesses.map(renderSetting)}
          </Card>
        )}
      </ScreenBody>
      <BottomBar>
        {reading.error && <Notice tone="error" title={describeTransferError(reading.error)} />}
        {openSettings.length > 0 && (
          <Text variant="caption" className="text-center">
            Answer the questions at the top first.
          </Text>
        )}
        <Button
          label="Continue"
          isDisabled={openSettings.length > 0 || missingField !== null}
          onPress={() => reading.start(mapping)}
        />
      </BottomBar>
      <DiscardChangesDialog hasChanges={hasChoices && !reading.isRunning} />
      {reading.isRunning && (
        <ProgressOverlay
          icon="document-text"
          title="Reading the rows"
          message={fileName}
          fraction={reading.fraction}
          onCancel={reading.cancel}
        />
      )}
    </Screen>
  );
}
