import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { DoubleTapGuard } from '@/components/controls/DoubleTapGuard';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import type { ImportRequest } from '@/services/transfer/importRecords';

import { ProgressOverlay } from './TaskProgress';
import { describeTransferError } from './transferText';
import type { ImportTask } from './useImportTask';

interface ImportFrameProps {
  title: string;
  task: ImportTask;
  /** The label of the main button, such as "Import 12 catches"; null when nothing is new. */
  actionLabel: string | null;
  /** A line above the main button. */
  actionHint?: string;
  isActionDisabled?: boolean;
  createRequest: () => ImportRequest;
  /** Replaces the main button. */
  bottomContent?: ReactNode;
  /** The scrolling body. */
  children: ReactNode;
}

/** The last step of every import: what is to be added, the button, and its progress or failure. */
export function ImportFrame(props: ImportFrameProps) {
  const { title, task, actionLabel, actionHint, isActionDisabled, createRequest, bottomContent } =
    props;
  const navigation = useNavigation();
  const button =
    actionLabel === null ? (
      <Button
        label="Close"
        variant="tinted"
        onPress={() => navigation.dispatch(StackActions.popTo('Import'))}
      />
    ) : (
      <Button
        label={actionLabel}
        icon="download"
        isDisabled={isActionDisabled}
        onPress={() => task.start(createRequest)}
      />
    );
  return (
    <Screen>
      <Header title={title} />
      {props.children}
      <BottomBar>
        {task.error && (
          <Notice
            tone="error"
            title="Nothing was imported"
            message={describeTransferError(task.error)}
          />
        )}
        {actionHint !== undefined && !bottomContent && (
          <Text variant="caption" className="text-center">
            {actionHint}
          </Text>
        )}
        {bottomContent ?? button}
      </BottomBar>
      {task.isRunning && (
        <ProgressOverlay
          icon="download"
          title="Importing"
          message="Your log changes only when everything is in."
          fraction={task.fraction}
          onCancel={task.cancel}
        />
      )}
      <DoubleTapGuard />
    </Screen>
  );
}
