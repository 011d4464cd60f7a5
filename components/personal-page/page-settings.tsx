import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { type PersonalPage, useUpdatePersonalPage } from '@/store/api/personal-page';

export function PageSettings({ page: { displayName } }: { page: PersonalPage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const updatePage = useUpdatePersonalPage({ hasInlineError: true });

  function closeSheet() {
    setIsConfirming(false);
    updatePage.reset();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="person"
          title={t('personalPage.displayName')}
          subtitle={displayName}
          onPress={() => navigation.navigate('DisplayName', { displayName })}
        />
        <ListRow
          icon="heart"
          badgeColor="pink"
          title={t('personalPage.products')}
          subtitle={t('personalPage.productsHint')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true })}
        />
      </ListGroup>
      <Button
        variant="dangerText"
        label={t('personalPage.turnOff')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeSheet}
        title={t('personalPage.turnOffTitle')}
        message={t('personalPage.turnOffMessage')}
        confirmLabel={t('personalPage.turnOffConfirm')}
        isDestructive
        isPending={updatePage.isPending}
        error={updatePage.error}
        onConfirm={() => updatePage.mutate({ isEnabled: false })}
      />
    </>
  );
}
