import type { Mail } from '../adapters/mailer.ts';
import type { Locale } from '../domain/locale.ts';
import { renderTemplate } from './render-template.ts';

export interface MessageMail {
  to: string;
  locale: Locale;
  title: string;
  /** Defaults to `title`. */
  subject?: string;
  /** A short value that is shown large, such as a code. */
  highlight?: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  /** Small print below the message. It may have line breaks. */
  footer?: string;
}

/** A mail of plain paragraphs, as HTML and as text. */
export function renderMessageMail(message: MessageMail): Mail {
  const { to, title, subject = title, highlight, paragraphs, action, footer } = message;
  const actionText = action && `${action.label}: ${action.url}`;
  const textBlocks = [title, highlight, ...paragraphs, actionText, footer];
  return {
    to,
    subject,
    text: textBlocks.filter(Boolean).join('\n\n'),
    html: renderTemplate('mail/message', message),
  };
}
