import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { CodeEntry } from '@/components/auth/code-entry';
import { PageTitle } from '@/components/ui/page-title';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useRequestCode, useSignIn } from '@/store/api/account';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <PageTitle title={t('auth.codeTitle')} subtitle={t('auth.codeSentTo', { email })} />
        <CodeEntry
          verifyCode={(code) => signIn.mutateAsync({ email, code })}
          resendCode={() => requestCode.mutateAsync(email)}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('auth.checkSpam')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
