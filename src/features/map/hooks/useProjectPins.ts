import type { Project } from '@kosmark/domain';
import { useState } from 'react';
import type { MapPin } from '../../../shared/application/ports';
import { createProjectPins, hasSamePins } from '../application/projectPins';

/** Keeps the array's identity, and so the cluster index, through changes that alter no pin. */
export function useProjectPins(projects: Project[]): MapPin[] {
  const [state, setState] = useState(() => ({ projects, pins: createProjectPins(projects) }));
  if (projects !== state.projects) {
    const pins = createProjectPins(projects);
    setState({ projects, pins: hasSamePins(pins, state.pins) ? state.pins : pins });
  }
  return state.pins;
}
