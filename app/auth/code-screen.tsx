import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { ScreenProps } from '@/app/navigation/routes';
import { CodeEntry } from '@/components/auth/code-entry';
import { PageTitle } from '@/components/ui/page-title';
import { Screen, screenContentStyle } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { sizes } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useRequestCode, useSignIn } from '@/store/api/account';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const paddingBottom = useBottomInset();
  return (
    <Screen>
      <ScreenHeader />
      <KeyboardAwareScrollView
        bottomOffset={sizes.fieldClearance + sizes.touchTarget}
        contentContainerStyle={[screenContentStyle, { paddingBottom }]}
        keyboardShouldPersistTaps="handled"
      >
        <PageTitle title={t('auth.codeTitle')} subtitle={t('auth.codeSentTo', { email })} />
        <CodeEntry
          verifyCode={(code) => signIn.mutateAsync({ email, code })}
          resendCode={() => requestCode.mutateAsync(email)}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('auth.checkSpam')}
        </Text>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
