import { Badge } from '../../components/ui/Badge';
import { Row } from '../../components/ui/Layout';
import type { FacilityBadge } from './badges';

export function BadgeList({ badges }: { badges: FacilityBadge[] }) {
  if (badges.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {badges.map((badge, index) => (
        // Index keys let FlashList reuse the views when it recycles a row.
        <Badge key={index} {...badge} />
      ))}
    </Row>
  );
}
