import type { IsoDate } from '@salpim/domain/korea-time';
import { groupItems } from '@salpim/domain/medications/collections';
import type { Dose } from '@salpim/domain/medications/scheduler';
import { DoseGroup } from './DoseGroup';

export function DoseList({ doses, today }: { doses: Dose[]; today: IsoDate }) {
  return [...groupItems(doses, (dose) => dose.scheduledAt)].map(([scheduledAt, group]) => (
    <DoseGroup key={scheduledAt} doses={group} canLog={group[0].date <= today} />
  ));
}
