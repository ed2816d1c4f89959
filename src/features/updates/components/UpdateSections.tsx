import { getCoordinates } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeader, Text } from '../../../shared/ui';
import { DocumentRow } from '../../documents';
import { SiteMap } from '../../map';
import { formatFix, formatSiteDistance } from '../application/positionFormats';
import { UpdateProgressCard } from './UpdateProgressCard';
import type { UpdateProps } from './UpdateGuard';

function LocationSection({ project, update }: UpdateProps): ReactElement | null {
  const position = getCoordinates(update);
  if (!position) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Where it was saved" />
      <SiteMap site={project} position={position} />
      <View accessible className="-mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-center gap-1.5">
          <View className="h-2.5 w-2.5 rounded-full bg-primary" />
          <Text size="label" weight="semibold">
            {formatSiteDistance(update)}
          </Text>
        </View>
        <Text size="caption" color="secondary">
          {formatFix(update)}
        </Text>
      </View>
    </>
  );
}

/** What follows an update's photos: its figures and remarks, documents and position. */
export function UpdateSections({ project, update }: UpdateProps): ReactElement {
  const documents = update.attachments.filter(attachment => attachment.kind === 'document');
  return (
    <>
      <UpdateProgressCard project={project} update={update} />
      {documents.map(attachment => (
        <DocumentRow key={attachment.id} document={attachment} />
      ))}
      <LocationSection project={project} update={update} />
    </>
  );
}
