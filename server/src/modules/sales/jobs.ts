import { defineJob } from '../../jobs/define-job.ts';

const defineSaleJob = (name: string) =>
  defineJob<{ saleId: string }>(name, (payload) => payload.saleId);

export const syncPaymentJob = defineSaleJob('sync_payment');
export const cancelIntentJob = defineSaleJob('cancel_payment_intent');
export const completeRefundJob = defineSaleJob('complete_refund');
export const mailRefundNoticeJob = defineSaleJob('mail_refund_notice');
export const deliverVoucherJob = defineSaleJob('deliver_voucher');
