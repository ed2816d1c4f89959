import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useIsOnline, type NextPage } from '../../hooks';
import { Notice } from '../feedback/Notice';
import { SkeletonList } from '../feedback/Skeleton';
import { Button } from '../primitives/Button';

/** FlashList calls `onEndReached` again for each new `data`, which would repeat a failed request without end. */
export function getEndReachedHandler(nextPage: NextPage | undefined): (() => void) | undefined {
  return nextPage?.status === 'idle' ? nextPage.loadPage : undefined;
}

interface NextPagePlaceholderProps {
  nextPage: NextPage;
  /** Names the content, such as `the updates`. */
  subject: string;
  /** The placeholder of one item. */
  skeleton?: ReactElement;
}

/** Ends a list that has another page, so that the list never looks complete when it is not. */
export function NextPagePlaceholder({
  nextPage,
  subject,
  skeleton,
}: NextPagePlaceholderProps): ReactElement {
  const isOnline = useIsOnline();
  if (nextPage.status === 'loading') {
    return <SkeletonList item={skeleton} count={1} />;
  }
  // Scrolling loads the page, except when the list reached its end during a refetch.
  if (nextPage.status === 'idle') {
    return <Button variant="outline" label="Show more" onPress={nextPage.loadPage} />;
  }
  return (
    <Notice
      tone="warning"
      icon={isOnline ? CloudAlert : CloudOff}
      message={
        isOnline
          ? `Could not load the rest of ${subject}.`
          : `Connect to the internet to load the rest of ${subject}.`
      }
      onRetry={nextPage.loadPage}
    />
  );
}
