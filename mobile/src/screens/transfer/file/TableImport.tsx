import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { CatchChoices } from '@/domain/import/catchChoices';
import { guessMapping, type Mapping } from '@/domain/import/csv/mapping';
import { readTable } from '@/domain/import/csv/readTable';
import type { CsvTable } from '@/domain/import/csv/table';
import type { ReportProgress } from '@/domain/progress';
import { useServices } from '@/hooks/useServices';

import { useTask } from '../useTask';
import { CatchReview } from './CatchReview';
import { MappingStep } from './MappingStep';
import type { ReviewProps } from './reviewParts';
import { WaypointReview } from './WaypointReview';

/** The two steps of a CSV import. The angler's answers survive going back from one to the other. */
export function TableImport({ table, ...stepProps }: ReviewProps & { table: CsvTable }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const [mapping, setMapping] = useState(() => guessMapping(table));
  const [choices, setChoices] = useState<CatchChoices>({ species: new Map(), spots: new Map() });
  const reading = useTask((confirmedMapping: Mapping, reportProgress: ReportProgress) =>
    readTable(table, confirmedMapping, clock.now(), reportProgress),
  );
  const { result } = reading;

  usePreventRemove(result !== undefined && !stepProps.task.isRunning, ({ data: { action } }) => {
    if (action.type === 'POP_TO') return navigation.dispatch(action);
    stepProps.task.reset();
    reading.reset();
  });

  if (!result) {
    return (
      <MappingStep
        fileName={stepProps.fileName}
        table={table}
        mapping={mapping}
        reading={reading}
        hasChoices={choices.species.size + choices.spots.size > 0}
        onChange={setMapping}
      />
    );
  }
  if (result.kind === 'waypoints') return <WaypointReview {...stepProps} {...result} />;
  return <CatchReview {...stepProps} {...result} choices={choices} onChange={setChoices} />;
}
