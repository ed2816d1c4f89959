import { formatDate, formatFileSize, getCalendarDate, type Attachment } from '@kosmark/domain';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListRow, RowGroup } from '../../../shared/ui';

interface DocumentRowProps {
  document: Attachment;
  /** A button beside the row, in place of the chevron. */
  action?: ReactElement;
}

/** A card that opens an uploaded PDF. */
export function DocumentRow({ document, action }: DocumentRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { fileName, uploaderName, createdAt, sizeBytes } = document;
  return (
    <RowGroup>
      <View className="flex-row items-center">
        <View className="flex-1">
          <ListRow
            leading={<IconTile icon={FileText} tone="danger" />}
            title={fileName}
            subtitle={`${uploaderName}\n${formatDate(getCalendarDate(createdAt))} · ${formatFileSize(sizeBytes)}`}
            hasChevron={!action}
            onPress={() => navigation.navigate('PdfViewer', { fileName, remoteFile: document })}
          />
        </View>
        {action && <View className="pr-1">{action}</View>}
      </View>
    </RowGroup>
  );
}
