import { formatFileSize } from '@kosmark/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PickedDocument } from '../../../shared/application/ports';
import { useAsyncAction } from '../../../shared/hooks';
import { Button, IconTile, ListRow, ProgressBar, Sheet, SubmitFooter } from '../../../shared/ui';
import { useDocumentUpload } from '../hooks/useDocumentUpload';
import { usePdfPicker } from '../hooks/usePdfPicker';

interface UploadSheetProps {
  projectId: string;
  document: PickedDocument;
  onClose: () => void;
}

function UploadSheet({ projectId, document, onClose }: UploadSheetProps): ReactElement {
  const upload = useDocumentUpload(projectId, document, onClose);
  return (
    <Sheet
      title="Add this document?"
      onClose={onClose}
      footer={<SubmitFooter label="Upload" mutation={upload} onPress={upload.runAction} />}
    >
      <ListRow
        leading={<IconTile icon={FileText} tone="danger" />}
        title={document.fileName}
        subtitle={formatFileSize(document.sizeBytes)}
      />
      {upload.isPending && (
        <View className="px-4">
          <ProgressBar kind="physical" pct={upload.sentPct} />
        </View>
      )}
    </Sheet>
  );
}

export function AddDocumentButton({ projectId }: { projectId: string }): ReactElement {
  const pickPdf = usePdfPicker();
  const [document, setDocument] = useState<PickedDocument | null>(null);
  const documentSelection = useAsyncAction(async () => setDocument(await pickPdf()));
  return (
    <>
      <Button
        icon={Plus}
        label="Add document"
        isBusy={documentSelection.isPending}
        onPress={documentSelection.runAction}
      />
      {document && (
        <UploadSheet projectId={projectId} document={document} onClose={() => setDocument(null)} />
      )}
    </>
  );
}
