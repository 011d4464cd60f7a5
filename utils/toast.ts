import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  title: string;
  message?: string;
  tone?: 'success' | 'danger' | 'primary';
  onPress?: () => void;
}

export function showToast(content: ToastContent): void {
  Toast.show({ type: 'message', props: content, visibilityTime: content.message ? 5000 : 3500 });
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].filter(Boolean).join('. '),
  );
}
