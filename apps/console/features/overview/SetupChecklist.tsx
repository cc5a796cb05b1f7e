import { overviewStaffEndpoints, type SetupCheck } from '@salpim/contract/overview-staff';
import { ChevronRight, CircleCheck, TriangleAlert } from 'lucide-react';
import Link from 'next/link';
import { useTranslation } from 'react-i18next';
import { CellText } from '../../components/table/Table';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { QueryView } from '../../components/ui/QueryView';
import { useApiQuery } from '../../lib/queries';
import { useCheckDescription } from './use-check-description';

const CHECK_PATHS: Record<SetupCheck['kind'], string> = {
  places: '/imports/',
  doctors: '/doctors/',
  articles: '/articles/',
  encyclopedia: '/encyclopedia/',
  quiz: '/quiz/',
  gifts: '/gifts/',
  holidays: '/holidays/',
};

function CheckRow({ check }: { check: SetupCheck }) {
  const { t } = useTranslation('overview', { keyPrefix: 'checklist' });
  const description = useCheckDescription(check);
  const { kind, needsAttention } = check;
  return (
    <li>
      <Link
        href={CHECK_PATHS[kind]}
        className="relative flex items-start gap-3 rounded-xl p-2 hover:bg-canvas"
      >
        <IconTile
          icon={needsAttention ? TriangleAlert : CircleCheck}
          tone={needsAttention ? 'amber' : 'mint'}
        />
        <CellText title={t(`${kind}.title`)} detail={description} />
        <span className="sr-only">{t(needsAttention ? 'failed' : 'passed')}</span>
        <ChevronRight className="mt-3 ml-auto size-4 shrink-0 text-subtle" />
      </Link>
    </li>
  );
}

export function SetupChecklist() {
  const { t } = useTranslation('overview', { keyPrefix: 'checklist' });
  const query = useApiQuery(overviewStaffEndpoints.listSetupChecks, {});
  const checks = query.data?.items ?? [];
  const passedCount = checks.filter((check) => !check.needsAttention).length;

  return (
    <Card
      title={t('title')}
      actions={
        query.data && (
          <Badge tone={passedCount === checks.length ? 'mint' : 'amber'}>
            {t('progress', { done: passedCount, total: checks.length })}
          </Badge>
        )
      }
    >
      <QueryView query={query}>
        {({ items }) => (
          <ul className="-m-2">
            {items.map((check) => (
              <CheckRow key={check.kind} check={check} />
            ))}
          </ul>
        )}
      </QueryView>
    </Card>
  );
}
