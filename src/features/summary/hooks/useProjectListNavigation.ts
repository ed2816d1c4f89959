import type { ProjectFilter } from '@kosmark/domain';
import { useAppNavigation } from '../../../shared/navigation';

/** Returns the function that opens the list of the projects that match `filter`. */
export function useProjectListNavigation(): (title: string, filter: ProjectFilter) => void {
  const navigation = useAppNavigation();
  return (title, filter) => navigation.navigate('FilteredProjects', { title, filter });
}
