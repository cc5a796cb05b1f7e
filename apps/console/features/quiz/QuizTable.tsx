import { quizStaffEndpoints, type QuizItem } from '@salpim/contract/quiz-staff';
import { resolveTranslation } from '@salpim/domain/translations';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { Checkbox } from '../../components/ui/Checkbox';
import { useFormatters } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { useFlagParam, useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';
import { ContentTable, useStatusParam } from '../content/ContentTable';
import { getQuizTranslations } from './quiz-values';

export function QuizTable() {
  const { t } = useTranslation(['quiz', 'content']);
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const [q, setSearchText] = useTextParam('q');
  const [status] = useStatusParam();
  const [isUndated, setIsUndated] = useFlagParam('undated');
  const list = useServerList(quizStaffEndpoints.list, {
    query: { q, status, isDated: isUndated ? false : undefined },
  });

  function getHeading(item: QuizItem) {
    const { question, choices } = resolveTranslation(getQuizTranslations(item), language);
    return { title: question, detail: `${t('correct')}: ${choices[item.correctIndex]}` };
  }

  return (
    <ContentTable
      kind="quiz"
      list={list}
      getHeading={getHeading}
      columns={[
        {
          header: t('date'),
          className: 'whitespace-nowrap',
          renderCell: ({ date }) =>
            date ? formatDate(date) : <span className="text-subtle">{t('undated')}</span>,
        },
      ]}
      isFiltered={Boolean(q ?? isUndated)}
      filters={
        <>
          <SearchInput label={t('content:kinds.quiz.search')} value={q} onChange={setSearchText} />
          <Checkbox label={t('undatedOnly')} checked={Boolean(isUndated)} onChange={setIsUndated} />
        </>
      }
    />
  );
}
