import { z } from 'zod';
import type { Task, TaskQueue } from '../jobs/taskQueue';
import { pushRequestSchema, type PushQueue } from './pushRequest';

/** Expo advises reading receipts 15 minutes after sending. */
const RECEIPT_DELAY_SECONDS = 15 * 60;

/** Delivers `request` to one page of followers. */
export const deliveryTaskSchema = z.object({
  request: pushRequestSchema,
  pageIndex: z.int().nonnegative(),
  /** Absent on the first page. */
  cursor: z.string().optional(),
});
export type DeliveryTask = z.infer<typeof deliveryTaskSchema>;

export const receiptTaskSchema = z.object({ pageId: z.string() });

export function getPageId({ request, pageIndex }: DeliveryTask): string {
  return `${request.id}.${pageIndex}`;
}

export function createDeliveryTask(payload: DeliveryTask): Task {
  return { functionName: 'deliverPush', key: getPageId(payload), payload };
}

export function createReceiptTask(pageId: string): Task {
  return {
    functionName: 'checkPushReceipts',
    key: pageId,
    payload: { pageId },
    delaySeconds: RECEIPT_DELAY_SECONDS,
  };
}

export function createPushQueue(taskQueue: TaskQueue): PushQueue {
  return { enqueuePush: (request) => taskQueue.enqueueTask(createDeliveryTask({ request, pageIndex: 0 })) };
}
