import type { Project } from '@kosmark/domain';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../../shared/hooks';
import { HindranceSection } from '../../hindrances';
import { FactsCard } from '../components/FactsCard';
import { LocationRow } from '../components/LocationRow';
import { MilestoneSection } from '../components/MilestoneSection';
import { OfficerSection } from '../components/OfficerSection';
import { OrderSection } from '../components/OrderSection';
import { ProjectProgressCard } from '../components/ProjectProgressCard';
import { StallNotice } from '../components/StallNotice';
import { createProgressHistoryQuery } from '../infrastructure/overviewApi';

export function useOverviewRows(project: Project): ReactElement[] {
  const history = useApiQuery(createProgressHistoryQuery(project.id));
  const { status, milestones, revisions, assignedOfficers } = project;
  const sections = compact([
    status === 'stalled' && <StallNotice key="stall" project={project} />,
    <ProjectProgressCard key="progress" project={project} history={history} />,
    <FactsCard key="facts" project={project} />,
    <LocationRow key="location" project={project} />,
    <HindranceSection key="hindrances" project={project} />,
    milestones.length > 0 && <MilestoneSection key="milestones" project={project} />,
    revisions.length > 0 && <OrderSection key="orders" revisions={revisions} />,
    <OfficerSection key="officers" officers={assignedOfficers} />,
  ]);
  return sections.map(section => (
    <View key={`overview-${section.key}`} className="gap-3 pb-3">
      {section}
    </View>
  ));
}
