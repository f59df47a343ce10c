import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { describeError } from '@/services/errorDescriptions';
import { hasErrorCode } from '@/services/errors';
import { useSession } from '@/stores/sessionStore';

import { PhotoPage } from './PhotoPage';
import type { CatchHandoff } from './useCatchHandoff';

interface FailedRequestProps {
  error: Error;
  photoUri: string;
  handoff: CatchHandoff;
  onRetry: () => void;
}

function RecoveryButtons({ error, onRetry }: Pick<FailedRequestProps, 'error' | 'onRetry'>) {
  const navigation = useNavigation();
  const isSessionExpired = useSession()?.isExpired;
  if (isSessionExpired)
    return <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />;
  if (hasErrorCode(error, 'quota_exhausted')) {
    return (
      <>
        <Button label="See plans" icon="star" onPress={() => navigation.navigate('Paywall')} />
        <Button label="Try again" icon="refresh" variant="tinted" onPress={onRetry} />
      </>
    );
  }
  if (describeError(error).canRetry)
    return <Button label="Try again" icon="refresh" onPress={onRetry} />;
  return <Button label="Try another photo" icon="camera" onPress={navigation.goBack} />;
}

export function FailedRequest({ error, photoUri, handoff, onRetry }: FailedRequestProps) {
  return (
    <PhotoPage title="Identify" photoUri={photoUri}>
      <Notice tone="error" title="No result yet" message={describeError(error).message} />
      <RecoveryButtons error={error} onRetry={onRetry} />
      {!handoff.isLogged && (
        <Button
          label="Log now, identify later"
          icon="add-circle"
          variant="tinted"
          onPress={handoff.logUnidentified}
        />
      )}
      <Text variant="caption" className="text-center">
        Trying again never counts this photo twice.
      </Text>
    </PhotoPage>
  );
}
