import { countDaysLost, type Hindrance, type Project } from '@kosmark/domain';
import { partition } from 'es-toolkit/array';
import { useApiList, useToday, type ListState } from '../../../shared/hooks';
import { useCanContribute } from '../../projects';
import { createHindrancesQuery } from '../infrastructure/hindrancesApi';

interface HindranceRegister {
  /** Open hindrances come first. */
  list: ListState<Hindrance>;
  openHindrances: Hindrance[];
  daysLost: number;
  canEdit: boolean;
}

export function useHindranceRegister(project: Project): HindranceRegister {
  const canEdit = useCanContribute(project);
  const today = useToday();
  const list = useApiList(createHindrancesQuery(project.id));
  const [openHindrances, clearedHindrances] = partition(
    list.items,
    hindrance => hindrance.clearedDate === null,
  );
  return {
    list: { ...list, items: [...openHindrances, ...clearedHindrances] },
    openHindrances,
    daysLost: countDaysLost(list.items, today),
    canEdit,
  };
}
