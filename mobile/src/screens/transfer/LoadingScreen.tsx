import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { IconName } from '@/components/Icon';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';

import { ProgressCard } from './TaskProgress';
import { describeTransferError } from './transferText';
import type { Task } from './useTask';

interface LoadingScreenProps {
  task: Task<void, unknown>;
  icon: IconName;
  title: string;
  /** What is being read, such as the file's name. */
  subject: string;
  errorTitle: string;
  /** Offered above "Go back" after an error. */
  errorAction?: ReactNode;
}

/** The screen of an import while its source is being read, or after it was refused. */
export function LoadingScreen(props: LoadingScreenProps) {
  const { task, icon, title, subject, errorTitle, errorAction } = props;
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title="Import" />
      <ScreenBody contentContainerStyle={{ justifyContent: 'center' }}>
        {task.error ? (
          <EmptyState picture={icon} title={errorTitle} message={describeTransferError(task.error)}>
            {errorAction}
            <Button label="Go back" variant="link" onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <ProgressCard
            icon={icon}
            title={title}
            message={subject}
            fraction={task.fraction}
            onCancel={navigation.goBack}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
