import { Column } from './stack';
import { Text } from './text';

/** The large title that opens a screen's content, with one line of explanation. */
export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Column gap="sm">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </Column>
  );
}
