import { articleStaffEndpoints, type ContentListItem } from '@salpim/contract/library-staff';
import { formatDuration } from '@salpim/domain/duration';
import { Star } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../components/table/Table';
import { IconButton } from '../../components/ui/Button';
import { callApi } from '../../lib/api';
import { useFormatters } from '../../lib/format';
import { useApiAction } from '../../lib/queries';
import type { LibraryKind } from './kinds';

function FeaturedToggle({ article }: { article: ContentListItem }) {
  const { t } = useTranslation(['content', 'common']);
  const { id, version, title } = article;
  const action = useApiAction({
    submit: (featured: boolean) =>
      callApi(articleStaffEndpoints.changeState, { params: { id }, body: { version, featured } }),
    successMessage: t('common:saved'),
  });
  return (
    <IconButton
      icon={Star}
      label={t('article.featureItem', { title })}
      aria-pressed={article.featured}
      disabled={action.isPending}
      className="-my-3 -ml-3 align-middle aria-pressed:*:fill-brand aria-pressed:*:text-brand md:ml-0"
      onClick={() => action.mutate(!article.featured)}
    />
  );
}

export function useLibraryColumns(kind: LibraryKind): Column<ContentListItem>[] {
  const { t } = useTranslation('content');
  const { formatDate } = useFormatters();
  const kindColumns: Record<LibraryKind, Column<ContentListItem>[]> = {
    articles: [
      { header: t('article.featured'), renderCell: (item) => <FeaturedToggle article={item} /> },
    ],
    videos: [
      { header: t('video.length'), renderCell: (item) => formatDuration(item.durationSec ?? 0) },
    ],
    encyclopedia: [],
  };
  return [
    ...kindColumns[kind],
    {
      header: t('language'),
      className: 'whitespace-nowrap',
      renderCell: ({ languages }) => languages.map((code) => t(`languages.${code}`)).join(', '),
    },
    {
      header: t('updated'),
      className: 'whitespace-nowrap',
      renderCell: ({ updatedAt }) => formatDate(updatedAt),
    },
  ];
}
