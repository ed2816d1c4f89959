import {
  ATTENTION_FLAG_LABELS,
  HINDRANCE_CAUSE_LABELS,
  type PortfolioSummary,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { HINDRANCE_CAUSE_ICONS } from '../../hindrances';
import { ATTENTION_FLAG_STYLES } from '../../projects';
import { CountTiles, type CountTileProps } from './CountTiles';
import { MonthlyReportRow } from './MonthlyReportRow';
import { TotalsCard } from './TotalsCard';

export function SummaryFigures({ summary }: { summary: PortfolioSummary }): ReactElement {
  const attentionTiles = summary.attentionCounts.map(
    ({ value: flag, projectCount }): CountTileProps => ({
      label: ATTENTION_FLAG_LABELS[flag],
      projectCount,
      filter: { attentionFlags: [flag] },
      ...ATTENTION_FLAG_STYLES[flag],
    }),
  );
  const hindranceTiles = summary.hindranceCounts.map(
    ({ value: cause, projectCount }): CountTileProps => ({
      label: HINDRANCE_CAUSE_LABELS[cause],
      projectCount,
      filter: { hindranceCauses: [cause] },
      icon: HINDRANCE_CAUSE_ICONS[cause],
      tone: 'warning',
    }),
  );
  return (
    <>
      <TotalsCard summary={summary} />
      <MonthlyReportRow />
      <CountTiles title="Needs attention" tiles={attentionTiles} />
      {hindranceTiles.length > 0 && (
        <CountTiles title="Works with open hindrances" tiles={hindranceTiles} />
      )}
    </>
  );
}
