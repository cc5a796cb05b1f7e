import type { LucideIcon } from 'lucide-react';
import { TONE_CLASSES, type Tone } from './tones';

export function IconTile({ icon: Icon, tone = 'brand' }: { icon: LucideIcon; tone?: Tone }) {
  return (
    <span className={`grid size-10 shrink-0 place-items-center rounded-xl ${TONE_CLASSES[tone]}`}>
      <Icon className="size-5" />
    </span>
  );
}
