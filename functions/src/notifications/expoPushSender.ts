import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import { z } from 'zod';
import { PUSH_CHANNEL_ID } from '../../../domain/notification';
import { UNREGISTERED_TOKEN_ERROR, type PushContent, type PushSender, type PushTicket } from './PushSender';

const UNKNOWN_ERROR = 'UnknownError';

/** Expo refuses a whole request whose tokens belong to several projects, and lists them by project. */
const mixedProjectsErrorSchema = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

function getErrorCode(failure?: ExpoPushErrorReceipt): string {
  return failure?.details?.error ?? UNKNOWN_ERROR;
}

function createErrorTickets(pushTokens: string[], errorCode: string): PushTicket[] {
  return pushTokens.map((pushToken) => ({ pushToken, errorCode }));
}

async function sendRequest(expo: Expo, content: PushContent, pushTokens: string[]): Promise<PushTicket[]> {
  if (pushTokens.length === 0) return [];
  const expoTickets = await expo.sendPushNotificationsAsync([
    { ...content, to: pushTokens, channelId: PUSH_CHANNEL_ID, sound: 'default', priority: 'high' },
  ]);
  return pushTokens.map((pushToken, index) => {
    const ticket = expoTickets[index];
    return ticket?.status === 'ok'
      ? { pushToken, receiptId: ticket.id }
      : { pushToken, errorCode: getErrorCode(ticket) };
  });
}

/** Rejects only when every request fails: a retry after a partial success would send duplicates. */
async function sendPerProject(
  expo: Expo,
  content: PushContent,
  tokenGroups: string[][],
): Promise<PushTicket[]> {
  const requests = tokenGroups.map((pushTokens) => ({
    pushTokens,
    response: sendRequest(expo, content, pushTokens),
  }));
  await Promise.any(requests.map(({ response }) => response));
  const ticketGroups = await Promise.all(
    requests.map(({ pushTokens, response }) =>
      response.catch(() => createErrorTickets(pushTokens, UNKNOWN_ERROR)),
    ),
  );
  return ticketGroups.flat();
}

/** Any client can register a token of another Expo project. It must not block the other recipients. */
async function sendToValidTokens(
  expo: Expo,
  content: PushContent,
  pushTokens: string[],
): Promise<PushTicket[]> {
  try {
    return await sendRequest(expo, content, pushTokens);
  } catch (error) {
    const tokensByProject = mixedProjectsErrorSchema.safeParse(error).data?.details;
    if (!tokensByProject) throw error;
    return sendPerProject(expo, content, Object.values(tokensByProject));
  }
}

export function createExpoPushSender(accessToken?: string): PushSender {
  const expo = new Expo({ accessToken });
  return {
    async sendPush(content, pushTokens) {
      const validTokens = pushTokens.filter((pushToken) => Expo.isExpoPushToken(pushToken));
      const malformedTokens = pushTokens.filter((pushToken) => !Expo.isExpoPushToken(pushToken));
      const tickets = await sendToValidTokens(expo, content, validTokens);
      return [...tickets, ...createErrorTickets(malformedTokens, UNREGISTERED_TOKEN_ERROR)];
    },

    async readReceiptErrors(receiptIds) {
      const errorCodes = new Map<string, string>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const receipts = await expo.getPushNotificationReceiptsAsync(chunk);
        for (const [receiptId, receipt] of Object.entries(receipts)) {
          if (receipt.status === 'error') errorCodes.set(receiptId, getErrorCode(receipt));
        }
      }
      return errorCodes;
    },
  };
}
