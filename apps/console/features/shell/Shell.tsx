import { hasAccess } from '@salpim/contract/access';
import type { User } from '@salpim/contract/user';
import { Lock, Menu, X } from 'lucide-react';
import { redirect, usePathname } from 'next/navigation';
import { Dialog } from 'radix-ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonLink, IconButton } from '../../components/ui/Button';
import { OVERLAY_CLASSES } from '../../components/ui/Dialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { Brand } from './Brand';
import { findMenuItem } from './menu';
import { Sidebar } from './Sidebar';

function MenuDrawer({ user }: { user: User }) {
  const { t } = useTranslation(['shell', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Dialog.Root open={isOpen} onOpenChange={setIsOpen}>
      <Dialog.Trigger asChild>
        <IconButton icon={Menu} label={t('menu')} />
      </Dialog.Trigger>
      <Dialog.Portal>
        <Dialog.Overlay className={OVERLAY_CLASSES} />
        <Dialog.Content
          aria-describedby={undefined}
          className="fixed inset-y-0 left-0 z-40 w-72 shadow-floating"
        >
          <Dialog.Title className="sr-only">{t('menu')}</Dialog.Title>
          <Dialog.Close asChild>
            <IconButton icon={X} label={t('common:close')} className="absolute top-2 right-2" />
          </Dialog.Close>
          <Sidebar user={user} onNavigate={() => setIsOpen(false)} />
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  );
}

export function Shell({ user, children }: { user: User; children: ReactNode }) {
  const { t } = useTranslation('shell');
  const pathname = usePathname();
  const isAllowed = hasAccess(user, findMenuItem(pathname)?.access ?? 'staff');

  // The inbox is a doctor's only page.
  if (!isAllowed && pathname === '/') redirect('/inbox/');

  return (
    <div className="lg:pl-64">
      <a
        href="#content"
        className="fixed top-2 left-2 z-50 rounded-lg bg-surface p-3 font-semibold not-focus:sr-only"
      >
        {t('skipToContent')}
      </a>
      <aside className="fixed inset-y-0 left-0 w-64 border-r max-lg:hidden">
        <Sidebar user={user} />
      </aside>
      <header className="sticky top-0 z-30 flex h-14 items-center gap-1 border-b bg-surface px-2 lg:hidden">
        <MenuDrawer user={user} />
        <Brand />
      </header>
      <main id="content" className="mx-auto flex max-w-360 flex-col gap-5 p-4 pb-20 lg:p-8">
        {isAllowed ? (
          children
        ) : (
          <EmptyState
            icon={Lock}
            title={t('forbiddenTitle')}
            message={t('forbiddenMessage')}
            action={<ButtonLink href="/">{t('goHome')}</ButtonLink>}
          />
        )}
      </main>
    </div>
  );
}
