import { useMemo } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { ScreenBody } from '@/components/layout/Screen';
import {
  addWaypointSpots,
  type CatchChoices,
  findMissingChoice,
  listPlaces,
  listUnmatchedSpecies,
  toImportedCatches,
} from '@/domain/import/catchChoices';
import type { CatchReading } from '@/domain/import/csv/catchRows';
import type { KnownRecords } from '@/domain/import/records';
import { useServices } from '@/hooks/useServices';

import { ImportFrame } from '../ImportFrame';
import { formatCount } from '../transferText';
import { PlacesCard } from './PlacesCard';
import {
  FileCard,
  listTotals,
  NothingNewNotice,
  ProblemCards,
  ReviewFallback,
  type ReviewProps,
  useKnownRecords,
} from './reviewParts';
import { SpeciesCard } from './SpeciesCard';

interface CatchReviewProps extends ReviewProps, CatchReading {
  choices: CatchChoices;
  onChange: (choices: CatchChoices) => void;
}

function NewRowsReview(props: CatchReviewProps & { known: KnownRecords }) {
  const { fileName, task, rows, problems, known, onChange } = props;
  const { clock } = useServices();
  const { newRows, places, unmatchedSpecies, dateOnlyCount, severalFishCount } = useMemo(() => {
    const unknownRows = rows.filter(({ id }) => !known.catchIds.has(id));
    return {
      newRows: unknownRows,
      places: listPlaces(unknownRows),
      unmatchedSpecies: listUnmatchedSpecies(unknownRows),
      dateOnlyCount: unknownRows.filter(({ time }) => !time.hasClockTime).length,
      severalFishCount: unknownRows.filter(({ hasSeveralFish }) => hasSeveralFish).length,
    };
  }, [rows, known]);
  const choices = useMemo(
    () => addWaypointSpots(props.choices, places, known.waypoints),
    [props.choices, places, known],
  );
  const { allProblems, readyCount } = useMemo(() => {
    const choiceProblems = newRows.flatMap((row) => {
      const message = findMissingChoice(row, choices);
      return message === null ? [] : [{ line: row.line, message, isSkipped: true }];
    });
    return {
      allProblems: [...problems, ...choiceProblems],
      readyCount: newRows.length - choiceProblems.length,
    };
  }, [newRows, problems, choices]);

  const knownCount = rows.length - newRows.length;
  const skippedCount = allProblems.filter(({ isSkipped }) => isSkipped).length;
  const actionLabel = readyCount === 0 ? 'Import' : `Import ${formatCount(readyCount, 'catch')}`;
  return (
    <ImportFrame
      title="Review"
      task={task}
      actionLabel={newRows.length === 0 ? null : actionLabel}
      actionHint={
        readyCount < newRows.length ? 'Rows without a spot or a species are left out.' : undefined
      }
      isActionDisabled={readyCount === 0}
      createRequest={() => ({
        sourceName: fileName,
        catches: toImportedCatches(newRows, choices, clock.now()),
        waypoints: [],
      })}
    >
      <ScreenBody>
        <FileCard
          name={fileName}
          detail="Catches · step 2 of 2"
          totals={listTotals(readyCount, knownCount, skippedCount)}
        />
        {newRows.length === 0 && knownCount > 0 && <NothingNewNotice />}
        {places.length > 0 && (
          <PlacesCard
            places={places}
            spots={choices.spots}
            fileSpot={rows.find(({ spot }) => spot)?.spot ?? null}
            onChange={(spots) => onChange({ ...choices, spots })}
          />
        )}
        {unmatchedSpecies.length > 0 && (
          <SpeciesCard
            names={unmatchedSpecies}
            choices={choices.species}
            onChange={(species) => onChange({ ...choices, species })}
          />
        )}
        {dateOnlyCount > 0 && (
          <Notice
            icon="time"
            title={`${formatCount(dateOnlyCount, 'row')} without a time`}
            message="Creel logs these at noon."
          />
        )}
        {severalFishCount > 0 && (
          <Notice
            icon="fish"
            title={`${formatCount(severalFishCount, 'row')} with several fish`}
            message="Each becomes one catch. To save the number, go back and keep the other columns in the notes."
          />
        )}
        <ProblemCards problems={allProblems} />
      </ScreenBody>
    </ImportFrame>
  );
}

export function CatchReview(props: CatchReviewProps) {
  const known = useKnownRecords();
  if (!known.data) return <ReviewFallback known={known} />;
  return <NewRowsReview {...props} known={known.data} />;
}
