import { hasAccess } from '@salpim/contract/access';
import type { User } from '@salpim/contract/user';
import { LogOut } from 'lucide-react';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { useFormatters } from '../../lib/format';
import { useSignOut } from '../sign-in/use-sign-out';
import { Brand } from './Brand';
import { LanguageButton } from './LanguageButton';
import { findMenuItem, getMenuPath, MENU_GROUPS, type MenuItem } from './menu';
import { useQueueCounts } from './queries';

interface MenuLinkProps {
  item: MenuItem;
  queueCount?: number;
  onClick?: () => void;
}

function MenuLink({ item, queueCount = 0, onClick }: MenuLinkProps) {
  const { t } = useTranslation('shell');
  const { formatQueueCount } = useFormatters();
  const isCurrent = findMenuItem(usePathname()) === item;
  return (
    <Link
      href={getMenuPath(item)}
      aria-current={isCurrent ? 'page' : undefined}
      onClick={onClick}
      className={`flex min-h-11 items-center gap-3 rounded-lg px-3 font-semibold -outline-offset-2 lg:min-h-8 ${isCurrent ? 'bg-brand-tint text-brand' : 'text-muted hover:bg-canvas'}`}
    >
      <item.icon className="size-4.5 shrink-0" />
      <span className="grow">{t(`pages.${item.name}`)}</span>
      {queueCount > 0 && (
        <span className="min-w-5 rounded-full bg-brand px-1.5 text-center text-xs leading-5 text-surface tabular-nums">
          {formatQueueCount(queueCount)}
        </span>
      )}
    </Link>
  );
}

export function Sidebar({ user, onNavigate }: { user: User; onNavigate?: () => void }) {
  const { t } = useTranslation(['shell', 'session', 'common']);
  const { data: counts } = useQueueCounts();
  const signOut = useSignOut();
  const groups = MENU_GROUPS.map((group) => ({
    ...group,
    items: group.items.filter((item) => hasAccess(user, item.access)),
  })).filter((group) => group.items.length > 0);

  return (
    <div className="flex h-full flex-col bg-surface">
      <div className="px-5 py-3.5">
        <Brand />
      </div>
      <nav aria-label={t('menu')} className="grow space-y-2.5 overflow-y-auto px-3 pb-3">
        {groups.map(({ name, items }, index) => (
          <div key={index}>
            {name && (
              <p className="px-3 py-1 text-xs font-semibold text-subtle">{t(`groups.${name}`)}</p>
            )}
            {items.map((item) => (
              <MenuLink
                key={item.name}
                item={item}
                queueCount={item.queue && counts?.[item.queue]}
                onClick={onNavigate}
              />
            ))}
          </div>
        ))}
      </nav>
      <div className="border-t px-3 pt-3 pb-2">
        <div className="flex items-center justify-between gap-2 px-3">
          <p className="truncate font-semibold">{user.nickname}</p>
          <Badge tone="brand">{t(`common:roles.${user.role}`)}</Badge>
        </div>
        <p className="truncate px-3 text-xs text-subtle">{user.email}</p>
        <div className="mt-1 flex justify-between">
          <LanguageButton />
          <Button variant="ghost" size="small" icon={LogOut} onClick={signOut}>
            {t('session:signOut')}
          </Button>
        </div>
      </div>
    </div>
  );
}
