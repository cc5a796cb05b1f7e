import { useLocalSearchParams } from 'expo-router';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { MarkdownText } from './MarkdownText';
import { useArticle } from './queries';
import { ReadingScreen } from './ReadingScreen';

export function ArticleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const language = useLanguage();
  return (
    <ReadingScreen
      query={useArticle(id)}
      getHeading={({ title, publishedAt }) => ({
        title,
        subtitle: formatDate(publishedAt, language),
      })}
    >
      {(article) => (
        <>
          <Text variant="subheading">{article.summary}</Text>
          <MarkdownText>{article.body}</MarkdownText>
        </>
      )}
    </ReadingScreen>
  );
}
