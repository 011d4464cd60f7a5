import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { QuestionRow } from '@/components/profile/question-row';
import { SellingDayCard } from '@/components/profile/selling-day-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { Timeline } from '@/components/ui/timeline';
import { useContactSupport } from '@/hooks/use-contact-support';
import { useOpenPage } from '@/hooks/use-open-page';
import { useMe } from '@/store/api/account';

const COMMISSION_STAGES = [
  { name: 'create', icon: 'add' },
  { name: 'pay', icon: 'card' },
  { name: 'checkIn', icon: 'checkmark' },
  { name: 'payout', icon: 'wallet' },
] as const;

const QUESTION_NAMES = ['noShow', 'refund', 'held', 'cfdi'] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const { email } = useMe();
  const contactSupport = useContactSupport();
  const openPage = useOpenPage();
  return (
    <Screen>
      <ScreenHeader title={t('help.title')} />
      <ScreenScrollView>
        <SellingDayCard />
        <Card>
          <Text role="heading" variant="heading">
            {t('help.moneyTitle')}
          </Text>
          <Timeline
            steps={COMMISSION_STAGES.map(({ name, icon }) => ({
              icon,
              status: 'done',
              title: t(`help.money.${name}.title`),
              detail: t(`help.money.${name}.detail`),
            }))}
          />
        </Card>
        <ListGroup title={t('help.questionsTitle')}>
          {QUESTION_NAMES.map((name) => (
            <QuestionRow
              key={name}
              question={t(`help.questions.${name}.question`)}
              answer={t(`help.questions.${name}.answer`)}
            />
          ))}
        </ListGroup>
        <Button
          variant="outline"
          icon="logo-whatsapp"
          label={t('help.contactSupport')}
          onPress={() => contactSupport(t('help.supportMessage', { email }))}
        />
        <ListGroup title={t('help.legal')}>
          <ListRow
            icon="document-text"
            title={t('help.terms')}
            onPress={() => openPage('/terms')}
          />
          <ListRow
            icon="lock-closed"
            badgeColor="green"
            title={t('help.privacy')}
            onPress={() => openPage('/privacy')}
          />
          <ListRow
            icon="trash"
            badgeColor="orange"
            titleColor="danger"
            title={t('accountDeletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
