import { formatFileSize, MAX_DOCUMENT_COUNT } from '@kosmark/domain';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton, IconTile, ListRow, RowGroup, Text } from '../../../shared/ui';
import type { DraftAttachments } from '../hooks/useDraftAttachments';

export function DocumentField({ attachments }: { attachments: DraftAttachments }): ReactElement {
  const { documents, isBusy, pickDocument, openDocument, removeAttachment } = attachments;
  return (
    <View className="-mt-2">
      <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text size="detail" weight="semibold">
          Documents
        </Text>
        {documents.length < MAX_DOCUMENT_COUNT ? (
          <Button variant="link" label="Add PDF" isDisabled={isBusy} onPress={pickDocument} />
        ) : (
          <Text size="caption" color="secondary">
            {documents.length} of {MAX_DOCUMENT_COUNT}
          </Text>
        )}
      </View>
      {documents.length === 0 ? (
        <Text size="label" color="secondary" className="-mt-1.5">
          Optional. Up to {MAX_DOCUMENT_COUNT} PDFs of 10 MB each.
        </Text>
      ) : (
        <RowGroup>
          {documents.map(pdf => (
            <View key={pdf.id} className="flex-row items-center pr-1">
              <View className="flex-1">
                <ListRow
                  title={pdf.fileName}
                  subtitle={formatFileSize(pdf.sizeBytes)}
                  leading={<IconTile icon={FileText} tone="danger" />}
                  hasChevron={false}
                  onPress={() => openDocument(pdf)}
                />
              </View>
              <IconButton
                icon={X}
                color="secondary"
                label={`Remove ${pdf.fileName}`}
                onPress={() => removeAttachment(pdf)}
              />
            </View>
          ))}
        </RowGroup>
      )}
    </View>
  );
}
