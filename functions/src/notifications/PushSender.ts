import type { NotificationTarget } from '../../../domain/notification';

/** The error code of a token that no longer belongs to a device. */
export const UNREGISTERED_TOKEN_ERROR = 'DeviceNotRegistered';

export interface PushContent {
  title: string;
  body: string;
  data: NotificationTarget;
}

/** The push service's immediate answer for one token: a `receiptId` or an `errorCode`. */
export interface PushTicket {
  pushToken: string;
  receiptId?: string;
  errorCode?: string;
}

export interface PushSender {
  /** Resolves to one ticket per token. Rejects when the service accepted no message, so a retry is safe. */
  sendPush(content: PushContent, pushTokens: string[]): Promise<PushTicket[]>;
  /** Resolves to the error code of each failed delivery, by receipt id. */
  readReceiptErrors(receiptIds: string[]): Promise<Map<string, string>>;
}
