import { strings } from '@/i18n';
import { ProgressScreen } from '@/ui/ProgressScreen';

import { ImportIntro } from './ImportIntro';
import { ImportReview } from './ImportReview';
import { ImportSummary } from './ImportSummary';
import { useImport } from './useImport';

const text = strings.archive;

export function ImportScreen() {
  const { reading, applying, preview, chooseFile, confirmImport } = useImport();
  const runningTask = preview ? applying : reading;

  if (runningTask.percent !== null) {
    const applyingTitle = preview?.file.backupIndex ? text.restoring : text.importing;
    return (
      <ProgressScreen
        title={preview ? applyingTitle : text.reading}
        note={text.progressNote}
        percent={runningTask.percent}
        onCancel={runningTask.cancel}
      />
    );
  }
  if (!preview) return <ImportIntro error={reading.error} onChooseFile={chooseFile} />;
  if (applying.result) return <ImportSummary preview={preview} counts={applying.result} />;
  return (
    <ImportReview
      preview={preview}
      error={applying.error}
      onConfirm={confirmImport}
      onChooseFile={chooseFile}
    />
  );
}
