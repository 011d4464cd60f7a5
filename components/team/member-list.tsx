import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Team, TeamMember } from '@/store/api/team';
import { SplitRow } from './split-row';

interface MemberListProps {
  team: Team;
  /** Makes every row but the owner's a button. */
  onSelect?: (member: TeamMember) => void;
}

export function MemberList({ team, onSelect }: MemberListProps) {
  const { t } = useTranslation();
  return (
    <Card>
      {team.members.map((member, index) => {
        const isOwner = member.userId === team.ownerId;
        const row = (
          <SplitRow split={member} index={index}>
            <Row gap="xs">
              <Column align="flex-end">
                <Text variant="heading">{`${member.splitPercent}%`}</Text>
                <Text variant="chip" color={isOwner ? 'primaryText' : 'success'}>
                  {t(isOwner ? 'team.owner' : 'team.active')}
                </Text>
              </Column>
              {onSelect && (
                <Icon
                  name="ellipsis-vertical"
                  size={16}
                  color={isOwner ? 'transparent' : 'inputBorder'}
                />
              )}
            </Row>
          </SplitRow>
        );
        return onSelect && !isOwner ? (
          <Touchable key={member.userId} onPress={() => onSelect(member)}>
            {row}
          </Touchable>
        ) : (
          <View key={member.userId} accessible>
            {row}
          </View>
        );
      })}
    </Card>
  );
}
