import {
  importStaffEndpoints,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_FILE_MB,
} from '@salpim/contract/imports-staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { callApi } from '../../lib/api';
import { useApiAction } from '../../lib/queries';
import type { Progress } from './ProgressBar';

/**
 * Uploads files to the run `runId`, or to a new run, and starts its preview. `onSettled` gets the
 * run's id after a failure too, so that the files that did arrive are not stranded.
 */
export function useUpload(runId: string | undefined, onSettled?: (runId: string) => void) {
  const { t } = useTranslation('imports');
  const [progress, setProgress] = useState<Progress>();
  const action = useApiAction({ submit: (runUpload: () => Promise<void>) => runUpload() });

  function uploadFiles(files: File[]) {
    const oversizedFile = files.find((file) => file.size > MAX_IMPORT_FILE_BYTES);
    if (oversizedFile)
      toast.error(t('fileTooLarge', { name: oversizedFile.name, size: MAX_IMPORT_FILE_MB }));
    if (oversizedFile || files.length === 0) return;

    let id = runId;
    async function runUpload() {
      id ??= (await callApi(importStaffEndpoints.create)).id;
      for (const [index, file] of files.entries()) {
        const { name } = file;
        setProgress({ label: t('uploading', { name }), step: index + 1, stepCount: files.length });
        await callApi(importStaffEndpoints.uploadFile, { params: { id }, query: { name }, file });
      }
      await callApi(importStaffEndpoints.preview, { params: { id } });
    }

    setProgress({ label: t('starting'), step: 0, stepCount: files.length });
    action.mutate(runUpload, {
      onSettled: () => {
        if (id) onSettled?.(id);
      },
    });
  }

  return { uploadFiles, progress: action.isPending ? progress : undefined };
}
