export type RealtimeEventType =
  | 'sale.updated'
  | 'kyc.updated'
  | 'lead.assigned'
  | 'lead.updated'
  | 'payout.updated'
  | 'team.updated'
  | 'product.updated'
  | 'account.updated'
  | 'notification.created';

/** An event carries no data: the client refetches, so a lost event loses nothing. */
export interface RealtimeEvent {
  type: RealtimeEventType;
  id: string;
}

/** The WebSocket close code for a missing, expired or revoked session token. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;
