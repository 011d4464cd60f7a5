import type { PushSender } from '../src/adapters/push-sender.ts';

export const loggingPushSender: PushSender = {
  async send(userId, title, body) {
    console.log(`Push to ${userId}: ${title} — ${body}`);
  },
};
