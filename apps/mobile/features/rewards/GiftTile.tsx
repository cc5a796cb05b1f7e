import type { Gift } from '@salpim/contract/gifts';
import { IconTile } from '../../components/ui/IconTile';

const CATEGORY_TILES = {
  drink: { icon: 'cafe', tone: 'amber' },
  food: { icon: 'nutrition', tone: 'rose' },
  health: { icon: 'fitness', tone: 'mint' },
  voucher: { icon: 'ticket', tone: 'sky' },
} as const;

export function GiftTile({ category }: Pick<Gift, 'category'>) {
  return <IconTile {...CATEGORY_TILES[category]} size={48} />;
}
