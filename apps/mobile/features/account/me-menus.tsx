import { hasAccess } from '@salpim/contract/access';
import type { User } from '@salpim/contract/user';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { getDevice } from '../../device/device';
import { openLink } from '../../lib/links';
import { shareDataExport } from './queries';

function Menu({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}

function RouteRow({
  path,
  ...row
}: Omit<ComponentProps<typeof ListRow>, 'onPress'> & { path: string }) {
  return <ListRow {...row} onPress={() => router.push(path)} />;
}

const HEALTH_ROWS = [
  { name: 'questions', icon: 'chatbubbles', tone: 'brand', path: '/questions/mine' },
  { name: 'medications', icon: 'medkit', tone: 'amber', path: '/medications' },
  { name: 'rewards', icon: 'gift', tone: 'brand', path: '/rewards' },
  { name: 'savedPlaces', icon: 'bookmark', tone: 'mint', path: '/saved' },
  { name: 'screenings', icon: 'ribbon', tone: 'sky', path: '/screenings' },
] as const;

export function HealthMenu() {
  const { t } = useTranslation('account');
  return (
    <Menu title={t('me.groups.health')}>
      {HEALTH_ROWS.map(({ name, ...row }) => (
        <RouteRow key={name} title={t(`me.${name}`)} {...row} />
      ))}
    </Menu>
  );
}

export function WorkMenu({ user }: { user: User }) {
  const { t } = useTranslation('account');
  return (
    <Menu title={t('me.groups.work')}>
      {user.doctor && <RouteRow icon="file-tray-full" title={t('me.inbox')} path="/doctor/inbox" />}
      {hasAccess(user, 'staff') && (
        <ListRow
          icon="desktop"
          title={t('me.console')}
          subtitle={t('me.consoleHint')}
          onPress={() => openLink(`${getDevice().apiUrl}/console/`)}
        />
      )}
      <RouteRow
        icon="shield-checkmark"
        tone="mint"
        title={t('doctorApplication.title')}
        subtitle={t(
          user.doctor ? `doctorApplication.statuses.${user.doctor.status}.title` : 'me.applyHint',
        )}
        path="/doctor/apply"
      />
    </Menu>
  );
}

export function SettingsMenu() {
  const { t } = useTranslation('account');
  return (
    <Menu title={t('me.groups.settings')}>
      <RouteRow
        icon="notifications"
        tone="neutral"
        title={t('notifications.settings')}
        path="/settings/notifications"
      />
      <RouteRow
        icon="language"
        tone="neutral"
        title={t('display.title')}
        path="/settings/display"
      />
    </Menu>
  );
}

function ExportRow() {
  const { t } = useTranslation('account');
  const sharing = useMutation({ mutationFn: shareDataExport });
  return (
    <ListRow
      icon="download"
      tone="sky"
      title={t('me.export')}
      subtitle={t(sharing.isPending ? 'me.exporting' : 'me.exportHint')}
      onPress={() => {
        if (!sharing.isPending) sharing.mutate();
      }}
    />
  );
}

export function AboutMenu({ canExport }: { canExport: boolean }) {
  const { t } = useTranslation('account');
  return (
    <Menu title={t('me.groups.about')}>
      <RouteRow icon="document-text" tone="sky" title={t('legal.terms')} path="/legal/terms" />
      <RouteRow icon="lock-closed" tone="sky" title={t('legal.privacy')} path="/legal/privacy" />
      <RouteRow icon="server" tone="sky" title={t('legal.sources.title')} path="/legal/sources" />
      {canExport && <ExportRow />}
    </Menu>
  );
}
