import { openBrowserAsync } from 'expo-web-browser';
import { useServices } from '@/services/services';
import { reportError } from '@/store/report-error';
import { useLocale } from './use-locale';

/** Returns the function that opens one of the server's legal pages in the app's language. */
export function useOpenPage() {
  const { apiUrl } = useServices();
  const locale = useLocale();
  return (path: '/terms' | '/privacy' | '/delete-account') => {
    openBrowserAsync(`${apiUrl}${path}?lang=${locale}`).catch(reportError);
  };
}
