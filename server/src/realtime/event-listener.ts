import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_OPTIONS } from '../db/connection.ts';
import { EVENT_CHANNEL, type PublishedEvent } from './publish-events.ts';

const RECONNECT_DELAY_MS = 1000;

/** Emits published events. Events are lost while it is disconnected, which `reconnect` signals. */
export class EventListener extends EventEmitter<{ event: [PublishedEvent]; reconnect: [] }> {
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
  }

  async start(): Promise<void> {
    const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: this.databaseUrl });
    this.client = client;
    client.on('notification', ({ payload }) => payload && this.emit('event', JSON.parse(payload)));
    client.on('error', (error) => this.logger.warn({ err: error }, 'Event listener disconnected'));
    client.on('end', () => this.scheduleReconnect());
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isStopped) return;
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => {
      this.start().then(
        () => this.emit('reconnect'),
        () => this.scheduleReconnect(),
      );
    }, RECONNECT_DELAY_MS);
  }
}
