import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/Text';
import { hasErrorCode } from '@/domain/errors';
import { describeError } from '@/services/errorDescriptions';
import { useIsSignedIn } from '@/stores/sessionStore';

import type { CatchNavigation } from '../useCatchNavigation';
import { PhotoPage } from './PhotoPage';

interface FailedRequestProps {
  error: Error;
  cropUri: string;
  catchNavigation: CatchNavigation;
  onRetry: () => void;
}

function RecoveryButtons({ error, onRetry }: Pick<FailedRequestProps, 'error' | 'onRetry'>) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  if (!isSignedIn) return <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />;
  if (hasErrorCode(error, 'quota_exhausted')) {
    return (
      <>
        <Button label="See plans" icon="star" onPress={() => navigation.navigate('Paywall')} />
        <Button label="Try again" icon="refresh" variant="tinted" onPress={onRetry} />
      </>
    );
  }
  if (describeError(error).canRetry || hasErrorCode(error, 'unauthorized'))
    return <Button label="Try again" icon="refresh" onPress={onRetry} />;
  return <Button label="Try another photo" icon="camera" onPress={navigation.goBack} />;
}

export function FailedRequest({ error, cropUri, catchNavigation, onRetry }: FailedRequestProps) {
  const hasSignedInAgain = useIsSignedIn() && hasErrorCode(error, 'unauthorized');
  return (
    <PhotoPage title="Identify" cropUri={cropUri}>
      {hasSignedInAgain ? (
        <Notice
          icon="checkmark-circle"
          title="You’re signed in again"
          message="Your photo is ready to send."
        />
      ) : (
        <Notice tone="error" title="No result yet" message={describeError(error).message} />
      )}
      <RecoveryButtons error={error} onRetry={onRetry} />
      {!catchNavigation.isLogged && (
        <Button
          label="Log now, identify later"
          icon="add-circle"
          variant="tinted"
          onPress={catchNavigation.logUnidentified}
        />
      )}
      <Text variant="caption" className="text-center">
        Trying again never counts this photo twice.
      </Text>
    </PhotoPage>
  );
}
