import type pg from 'pg';
import type { Logger } from 'pino';
import { type Clock, systemClock } from './adapters/clock.ts';
import { createSmtpMailer, type Mailer } from './adapters/mailer.ts';
import { createHttpPaymentGateway, type PaymentGateway } from './adapters/payment-gateway.ts';
import { createMailPushSender, type PushSender } from './adapters/push-sender.ts';
import type { Config } from './config.ts';
import { connectDatabase, type Database } from './db/connection.ts';
import { createLogger } from './logger.ts';
import { EventListener } from './realtime/event-listener.ts';

/** Everything that an operation needs from outside; its first parameter. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  db: Database;
  eventListener: EventListener;
  clock: Clock;
  mailer: Mailer;
  paymentGateway: PaymentGateway;
  pushSender: PushSender;
}

/** Builds the production adapters. */
export function createDependencies(
  config: Config,
  logger = createLogger(config.LOG_LEVEL),
): Dependencies {
  const { pool, db } = connectDatabase(config.DATABASE_URL, logger);
  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  return {
    config,
    logger,
    pool,
    db,
    eventListener: new EventListener(config.DATABASE_URL, logger),
    clock: systemClock,
    mailer,
    paymentGateway: createHttpPaymentGateway(
      config.PAYMENT_GATEWAY_URL,
      config.PAYMENT_GATEWAY_SECRET,
    ),
    pushSender: createMailPushSender(db, mailer),
  };
}
