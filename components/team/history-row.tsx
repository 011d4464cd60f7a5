import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';

export function HistoryRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="time"
      title={t('team.history.title')}
      onPress={() => navigation.navigate('TeamHistory')}
    />
  );
}
