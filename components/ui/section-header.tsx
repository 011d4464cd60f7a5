import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Row } from './stack';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'accessibilityLabel'>;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 32 },
  title: { flex: 1 },
  action: { maxWidth: '55%', marginVertical: -6 },
});
