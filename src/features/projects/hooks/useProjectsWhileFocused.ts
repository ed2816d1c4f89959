import type { FlaggedProject } from '@kosmark/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ListState } from '../../../shared/hooks';
import { useProjects } from './useProjects';

/**
 * Like `useProjects`, but `items` changes only while the screen has focus. Tabs stay mounted, and
 * a hidden one must not summarise or cluster thousands of projects on every live change.
 */
export function useProjectsWhileFocused(): ListState<FlaggedProject> {
  const projects = useProjects();
  const isFocused = useIsFocused();
  const [items, setItems] = useState(projects.items);
  if (isFocused && items !== projects.items) {
    setItems(projects.items);
  }
  return { ...projects, items };
}
