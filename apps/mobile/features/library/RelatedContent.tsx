import type { Disease } from '@salpim/contract/library';
import { SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/ui/Section';
import { useLanguage } from '../../lib/i18n';
import { useAnsweredQuestionPreview } from '../questions/queries';
import { QuestionCard } from '../questions/QuestionCard';
import { ArticleRow } from './ArticleRow';
import { VideoRow } from './VideoCards';

const QUESTION_LIMIT = 3;

/** Shows questions that name the disease or, failing that, the newest ones of its specialty. */
function RelatedQuestions({ disease: { name, specialty } }: { disease: Disease }) {
  const { t } = useTranslation('library');
  const specialtyName = SPECIALTY_NAMES[specialty][useLanguage()];
  const byName = useAnsweredQuestionPreview({ q: name, limit: QUESTION_LIMIT });
  const bySpecialty = useAnsweredQuestionPreview({ specialty, limit: QUESTION_LIMIT });

  const hasNameMatches = Boolean(byName.data?.items.length);
  const questions = (hasNameMatches ? byName : bySpecialty).data?.items ?? [];
  if (byName.isPending || questions.length === 0) return null;
  return (
    <Section title={t('disease.answersAbout', { subject: hasNameMatches ? name : specialtyName })}>
      {questions.map((question) => (
        <QuestionCard key={question.id} question={question} />
      ))}
    </Section>
  );
}

export function RelatedContent({ disease }: { disease: Disease }) {
  const { t } = useTranslation('library');
  const { relatedArticles, relatedVideos } = disease;
  return (
    <>
      {relatedArticles.length > 0 && (
        <Section title={t('disease.relatedArticles')}>
          {relatedArticles.map((article) => (
            <ArticleRow key={article.id} article={article} />
          ))}
        </Section>
      )}
      {relatedVideos.length > 0 && (
        <Section title={t('disease.relatedVideos')}>
          {relatedVideos.map((video) => (
            <VideoRow key={video.id} video={video} />
          ))}
        </Section>
      )}
      <RelatedQuestions disease={disease} />
    </>
  );
}
