'use client';

import type { ContentListItem } from '@salpim/contract/library-staff';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { SpecialtyFilter } from '../../components/table/SpecialtyFilter';
import { ButtonLink } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { PageHeader } from '../../components/ui/PageHeader';
import { useFormatters } from '../../lib/format';
import { useEnumParam, useFlagParam, useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';
import { ContentTable, useStatusParam } from './ContentTable';
import { CONTENT_ENDPOINTS, getEditorPath, type LibraryKind } from './kinds';
import { useLibraryColumns } from './library-columns';

export function LibraryPage({ kind }: { kind: LibraryKind }) {
  const { t } = useTranslation(['content', 'shell']);
  const { formatSpecialty } = useFormatters();
  const [q, setSearchText] = useTextParam('q');
  const [status] = useStatusParam();
  const [specialty, setSpecialty] = useEnumParam('specialty', SPECIALTIES);
  const [isUnreviewed, setIsUnreviewed] = useFlagParam('unreviewed');
  const [featured, setFeatured] = useFlagParam('featured');
  const list = useServerList(CONTENT_ENDPOINTS[kind].list, {
    query: { q, status, specialty, featured, isReviewed: isUnreviewed ? false : undefined },
  });

  function getHeading(item: ContentListItem) {
    const topic = item.specialty ? formatSpecialty(item.specialty) : t('noSpecialty');
    return {
      title: item.title,
      detail: item.isMedicationGuide ? `${topic} · ${t('article.guide')}` : topic,
    };
  }

  return (
    <>
      <PageHeader title={t(`shell:pages.${kind}`)} description={t(`kinds.${kind}.description`)}>
        <SearchInput label={t(`kinds.${kind}.search`)} value={q} onChange={setSearchText} />
        <ButtonLink icon={Plus} href={getEditorPath(kind)}>
          {t(`kinds.${kind}.create`)}
        </ButtonLink>
      </PageHeader>
      <ContentTable
        kind={kind}
        list={list}
        getHeading={getHeading}
        columns={useLibraryColumns(kind)}
        isFiltered={[q, specialty, isUnreviewed, featured].some(Boolean)}
        filters={
          <>
            <SpecialtyFilter value={specialty} onChange={setSpecialty} />
            <Checkbox
              label={t('unreviewedOnly')}
              checked={Boolean(isUnreviewed)}
              onChange={setIsUnreviewed}
            />
            {kind === 'articles' && (
              <Checkbox
                label={t('article.featuredOnly')}
                checked={Boolean(featured)}
                onChange={setFeatured}
              />
            )}
          </>
        }
      />
    </>
  );
}
