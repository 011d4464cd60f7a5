import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/theme';

interface ProductLineProps {
  photo: ComponentProps<typeof Photo>['photo'];
  name: string;
  detail: string;
  children?: ReactNode;
}

/** The product that a sale or its form is about. */
export function ProductLine({ photo, name, detail, children }: ProductLineProps) {
  return (
    <Row gap="md">
      <Photo photo={photo} style={styles.photo} />
      <Column fill>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: 52, height: 52, borderRadius: radii.input } });
