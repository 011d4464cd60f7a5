import { Animated, Platform } from 'react-native';

// Animated reads this when it loads. A running animation would update state after a test has ended.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

// The tab navigator sets state 32 ms after its transition ends, outside any act(), so none is started.
Animated.parallel = () => ({ start: () => undefined });
