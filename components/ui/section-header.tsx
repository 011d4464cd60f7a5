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
    <Row wrap gap="md" style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 32 },
  // The action moves under the title when it would leave the title less than this basis.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  action: { maxWidth: '100%', marginVertical: -6 },
});
