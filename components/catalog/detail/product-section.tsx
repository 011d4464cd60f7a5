import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';

export function ProductSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <SectionHeader title={title} />
      {children}
    </Column>
  );
}

interface ListSectionProps {
  title: string;
  items: string[];
  icon: IconName;
  iconColor: ColorName;
}

/** Renders nothing when `items` is empty. */
export function ListSection({ title, items, icon, iconColor }: ListSectionProps) {
  if (items.length === 0) return null;
  return (
    <ProductSection title={title}>
      {items.map((item, index) => (
        <Row key={index} align="flex-start">
          <Icon name={icon} color={iconColor} />
          <Text color="neutral" style={styles.item}>
            {item}
          </Text>
        </Row>
      ))}
    </ProductSection>
  );
}

const styles = StyleSheet.create({ item: { flex: 1 } });
