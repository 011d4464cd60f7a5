import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';

/** Serves static files on loopback; the end-to-end tests serve the app's preview with it. */
export async function serveDirectory(directory: string) {
  const httpServer = express().use(express.static(directory)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    stop: () => void httpServer.close(),
  };
}
