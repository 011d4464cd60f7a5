import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './routes';

export const navigationRef = createNavigationContainerRef<RootParams>();
