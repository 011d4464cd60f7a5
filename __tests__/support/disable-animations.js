import { Platform } from 'react-native';

// Animated reads this when it loads. A running animation would update state after a test has ended.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
