import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ListState } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { EmptyState } from '../feedback/EmptyState';
import { Skeleton } from '../feedback/Skeleton';
import { ScrollBody } from '../layout/ScrollBody';
import { StackScreen } from '../layout/StackScreen';
import { ListPlaceholder } from '../lists/DataList';

function FieldSkeleton(): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <Skeleton className="h-4 w-28" />
      <Skeleton className="h-12 w-full" />
    </View>
  );
}

interface RecordFormLoaderProps<StoredRecord> {
  title: string;
  list: ListState<StoredRecord>;
  /** Undefined opens the form for a new record. */
  recordId: string | undefined;
  children: (editedRecord: StoredRecord | undefined) => ReactElement;
}

/** Renders a form once its list has loaded. Later changes to the record do not reach the form. */
export function RecordFormLoader<StoredRecord extends { id: string }>({
  title,
  list,
  recordId,
  children,
}: RecordFormLoaderProps<StoredRecord>): ReactElement {
  const navigation = useAppNavigation();
  const liveRecord = list.items.find(record => record.id === recordId);
  const [editedRecord, setEditedRecord] = useState(liveRecord);
  if (liveRecord && !editedRecord) {
    setEditedRecord(liveRecord);
  }

  if (recordId ? editedRecord : list.status === 'ready') {
    return children(editedRecord);
  }
  return (
    <StackScreen title={title} isForm>
      <ScrollBody>
        <ListPlaceholder
          list={list}
          subject="this form"
          skeleton={<FieldSkeleton />}
          emptyState={
            <EmptyState
              icon={FileX}
              tone="neutral"
              title="No longer available"
              message="Someone has removed this record."
              action={{ label: 'Go back', onPress: () => navigation.goBack() }}
            />
          }
        />
      </ScrollBody>
    </StackScreen>
  );
}
