/** The file imports that are running. They outlive the screens that start them. */
import {type PropsWithChildren, useCallback, useState} from 'react';
import type {ImportObserver} from '../types/attachment';
import {createRequiredContext} from '../utils/createRequiredContext';

interface FileImport {
  /** The ledger whose Chat, or the draft or expense, that receives the files. */
  targetId: string;
  fileCount: number;
  completedCount: number;
  controller: AbortController;
}

type TrackImport = <Result>(
  description: Pick<FileImport, 'targetId' | 'fileCount'>,
  runImport: (observer: ImportObserver) => Promise<Result>,
) => Promise<Result>;

const [FileImportsContext, useFileImports] =
  createRequiredContext<FileImport[]>('FileImportsContext');
const [TrackImportContext, useTrackImport] =
  createRequiredContext<TrackImport>('TrackImportContext');

export {useFileImports, useTrackImport};

export function FileImportProvider({children}: PropsWithChildren) {
  const [fileImports, setFileImports] = useState<FileImport[]>([]);
  const trackImport = useCallback<TrackImport>((description, runImport) => {
    const controller = new AbortController();
    setFileImports(imports => [
      ...imports,
      {...description, controller, completedCount: 0},
    ]);
    return runImport({
      signal: controller.signal,
      onProgress: completedCount =>
        setFileImports(imports =>
          imports.map(fileImport =>
            fileImport.controller === controller
              ? {...fileImport, completedCount}
              : fileImport,
          ),
        ),
    }).finally(() =>
      setFileImports(imports =>
        imports.filter(fileImport => fileImport.controller !== controller),
      ),
    );
  }, []);
  return (
    <TrackImportContext value={trackImport}>
      <FileImportsContext value={fileImports}>{children}</FileImportsContext>
    </TrackImportContext>
  );
}
