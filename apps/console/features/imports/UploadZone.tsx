import { MAX_IMPORT_FILE_MB } from '@salpim/contract/imports-staff';
import { Upload } from 'lucide-react';
import { useRef, useState, type ChangeEvent, type DragEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from './ProgressBar';
import { useUpload } from './use-upload';

interface UploadZoneProps {
  /** The run to add to. Without it, an upload creates a run. */
  runId?: string;
  onUploaded?: (runId: string) => void;
}

export function UploadZone({ runId, onUploaded }: UploadZoneProps) {
  const { t } = useTranslation('imports');
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDraggedOver, setIsDraggedOver] = useState(false);
  const { uploadFiles, progress } = useUpload(runId, onUploaded);

  function handleDragOver(event: DragEvent) {
    event.preventDefault();
    setIsDraggedOver(true);
  }

  function handleDrop(event: DragEvent) {
    event.preventDefault();
    setIsDraggedOver(false);
    if (!progress) uploadFiles([...event.dataTransfer.files]);
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    uploadFiles([...(target.files ?? [])]);
    // Without this, choosing the same file again fires no change event.
    target.value = '';
  }

  return (
    <div
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDraggedOver(false)}
      onDrop={handleDrop}
      className={`flex min-h-36 grow flex-col items-center justify-center gap-3 rounded-2xl border-2 border-dashed p-5 ${isDraggedOver ? 'border-brand bg-brand-tint' : 'bg-canvas/60'}`}
    >
      {progress ? (
        <ProgressBar {...progress} />
      ) : (
        <>
          <p className="text-center text-muted">{t('dropHint', { size: MAX_IMPORT_FILE_MB })}</p>
          <Button
            variant={runId ? 'secondary' : 'primary'}
            icon={Upload}
            onClick={() => inputRef.current?.click()}
          >
            {t(runId ? 'addFiles' : 'chooseFiles')}
          </Button>
          <input
            ref={inputRef}
            type="file"
            accept=".csv,.tsv,.xlsx,.xls"
            multiple
            hidden
            onChange={handleChange}
          />
        </>
      )}
    </div>
  );
}
