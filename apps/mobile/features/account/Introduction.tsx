import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';

/** The large title and explanation at the top of a form. */
export function Introduction({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="sm">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}
