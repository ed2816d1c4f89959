import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { DataList, EmptyState, ScrollBody, TabScreen } from '../../../shared/ui';
import { OutboxCard } from '../components/OutboxCard';
import { UnreadableRowCard } from '../components/UnreadableRowCard';
import { useOutboxScreen } from '../hooks/useOutboxScreen';

export function OutboxScreen(): ReactElement {
  const { subtitle, list, actions, openProjects } = useOutboxScreen();
  return (
    <TabScreen title="Outbox" subtitle={subtitle}>
      {list.status === 'error' ? (
        <ScrollBody>
          <EmptyState
            icon={CircleAlert}
            tone="danger"
            title="Could not open the Outbox"
            message="The phone’s storage could not be read. Nothing has been deleted."
            action={{ label: 'Retry', icon: RotateCw, onPress: list.refetchData }}
          />
        </ScrollBody>
      ) : (
        <DataList
          list={list}
          subject="the Outbox"
          renderItem={item =>
            item.state === 'unreadable' ? (
              <UnreadableRowCard row={item} />
            ) : (
              <OutboxCard item={item} actions={actions} />
            )
          }
          emptyState={
            <EmptyState
              icon={CloudCheck}
              tone="success"
              title="Your Outbox is empty"
              message="Drafts and updates wait here, safe on this phone, until they reach the office."
              action={{ label: 'Go to projects', onPress: openProjects }}
            />
          }
        />
      )}
    </TabScreen>
  );
}
