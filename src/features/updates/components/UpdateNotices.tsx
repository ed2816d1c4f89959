import { EVIDENCE_FLAG_LABELS, formatRelativeDateTime, type ProgressUpdate } from '@kosmark/domain';
import { upperFirst } from 'es-toolkit/string';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useToday } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { Notice } from '../../../shared/ui';
import { explainEvidenceFlag } from '../application/explainEvidenceFlag';
import { useUpdate } from '../hooks/useUpdate';
import { EVIDENCE_FLAG_ICONS, UPDATE_STATE_STYLES } from './UpdateChips';
import type { UpdateProps } from './UpdateGuard';

/** Says who decided and when, with the reason for a return. Renders nothing before the decision. */
export function DecisionNotice({ update }: { update: ProgressUpdate }): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const { projectId, replacedByUpdateId: updateId } = update;
  if (update.isImported || !update.reviewedAt) {
    return null;
  }
  const { label, tone, icon } = UPDATE_STATE_STYLES[update.state];
  const decision = `${label} by ${update.reviewerName}`;
  const time = formatRelativeDateTime(update.reviewedAt, today);
  if (!update.returnReason) {
    return <Notice tone={tone} icon={icon} message={`${decision} · ${time}`} />;
  }
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={decision}
      message={`${upperFirst(time)} · ${update.returnReason}`}
      action={
        updateId
          ? {
              label: 'Open the correction',
              onPress: () => navigation.push('UpdateDetail', { projectId, updateId }),
            }
          : undefined
      }
    />
  );
}

/** Repeats why the update `updateId` was returned, on the update that corrects it. */
export function CorrectionNotice({
  projectId,
  updateId,
}: {
  projectId: string;
  updateId: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const { update } = useUpdate(projectId, updateId);
  return (
    <Notice
      tone="info"
      icon={History}
      title="Corrects a returned update"
      message={
        update ? `${update.reviewerName}: ${update.returnReason}` : 'Open it to read the reason.'
      }
      action={{
        label: 'Open the returned update',
        onPress: () => navigation.push('UpdateDetail', { projectId, updateId }),
      }}
    />
  );
}

export function EvidenceNotices({ project, update }: UpdateProps): ReactElement {
  const navigation = useAppNavigation();
  const original = update.duplicatePhotos.find(photo => photo.original)?.original ?? undefined;
  const openOriginalAction = original && {
    label: 'Open the earlier update',
    onPress: () =>
      navigation.push('UpdateDetail', {
        projectId: original.projectId,
        updateId: original.updateId,
      }),
  };
  return (
    <>
      {update.evidenceFlags.map(flag => (
        <Notice
          key={flag}
          tone="warning"
          icon={EVIDENCE_FLAG_ICONS[flag]}
          title={EVIDENCE_FLAG_LABELS[flag]}
          message={explainEvidenceFlag(flag, update, project)}
          action={flag === 'duplicate_photo' ? openOriginalAction : undefined}
        />
      ))}
    </>
  );
}
