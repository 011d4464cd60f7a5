import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';

export function QuestionRow({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text weight="medium" style={styles.question}>
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="inputBorder" />
      </Touchable>
      {isExpanded && (
        <Text color="neutral" style={styles.answer}>
          {answer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  question: { flex: 1 },
  answer: { paddingHorizontal: 14, paddingBottom: 14 },
});
