import { useEffect } from 'react';

import { Button } from '@/components/controls/Button';
import { readImportFile } from '@/domain/import/importFile';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

import { ImportDoneScreen } from '../ImportDoneScreen';
import { LoadingScreen } from '../LoadingScreen';
import { useImportTask } from '../useImportTask';
import { usePickDocument } from '../usePickDocument';
import { useInitialTask } from '../useTask';
import { BackupReview } from './BackupReview';
import { TableImport } from './TableImport';
import { WaypointReview } from './WaypointReview';

export function ImportFileScreen({ navigation, route }: ScreenProps<'ImportFile'>) {
  const { name, uri } = route.params;
  const { clock, documents } = useServices();
  const pickDocument = usePickDocument((document) => navigation.replace('ImportFile', document));
  const importTask = useImportTask();
  const opening = useInitialTask(async (reportProgress) => {
    const source = await documents.openDocument(uri);
    return { source, file: await readImportFile({ ...source, name }, clock.now(), reportProgress) };
  });
  // The copy of a backup can take hundreds of megabytes.
  useEffect(() => () => documents.deleteDocument(uri), [documents, uri]);

  if (importTask.result) return <ImportDoneScreen summary={importTask.result} />;
  if (!opening.result) {
    return (
      <LoadingScreen
        task={opening}
        icon="document-text"
        title="Reading your file"
        subject={name}
        errorTitle="This file can’t be imported"
        errorAction={
          <Button label="Choose another file" icon="folder-open" onPress={pickDocument} />
        }
      />
    );
  }
  const { source, file } = opening.result;
  const stepProps = { fileName: name, task: importTask };
  if (file.format === 'csv') return <TableImport {...stepProps} table={file.table} />;
  if (file.format === 'xml') return <WaypointReview {...stepProps} {...file.reading} />;
  return <BackupReview {...stepProps} backup={file.backup} source={source} />;
}
