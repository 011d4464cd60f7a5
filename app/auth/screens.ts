import { CodeScreen } from './code-screen';
import { EmailScreen } from './email-screen';
import { WelcomeScreen } from './welcome-screen';

export type AuthParams = { Welcome: undefined; Email: undefined; Code: { email: string } };

export const authScreens = { Welcome: WelcomeScreen, Email: EmailScreen, Code: CodeScreen };
