import { useDatabase } from '@/hooks/log/useDatabase';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { preparePhotos } from '@/services/transfer/preparePhotos';

import { ImportDoneScreen } from '../ImportDoneScreen';
import { LoadingScreen } from '../LoadingScreen';
import { formatCount } from '../transferText';
import { useImportTask } from '../useImportTask';
import { useInitialTask } from '../useTask';
import { PhotoReview } from './PhotoReview';

export function ImportPhotosScreen({ route }: ScreenProps<'ImportPhotos'>) {
  const { images } = route.params;
  const services = useServices();
  const database = useDatabase();
  const importTask = useImportTask();
  const preparation = useInitialTask((reportProgress) =>
    preparePhotos(services, database, images, reportProgress),
  );

  if (importTask.result) return <ImportDoneScreen summary={importTask.result} />;
  if (preparation.result) return <PhotoReview photos={preparation.result} task={importTask} />;
  return (
    <LoadingScreen
      task={preparation}
      icon="images"
      title="Getting your photos ready"
      subject={formatCount(images.length, 'photo')}
      errorTitle="These photos can’t be imported"
    />
  );
}
