import { defineJobTask, defineScheduledTask } from '../../jobs/define-job.ts';
import { cancelIntent } from './cancel-intent.ts';
import { completeRefund } from './complete-refund.ts';
import { deliverVoucher } from './deliver-voucher.ts';
import { expireOverdueSales } from './expire-overdue-sales.ts';
import {
  cancelIntentJob,
  completeRefundJob,
  deliverVoucherJob,
  mailRefundNoticeJob,
  syncPaymentJob,
} from './jobs.ts';
import { mailRefundNotice } from './mail-refund-notice.ts';
import { reconcilePayments } from './reconcile-payments.ts';
import { syncPayment } from './sync-payment.ts';
import { warnOfExpiringSales } from './warn-of-expiring-sales.ts';

const JOB_OPERATIONS = [
  [syncPaymentJob, syncPayment],
  [cancelIntentJob, cancelIntent],
  [completeRefundJob, completeRefund],
  [mailRefundNoticeJob, mailRefundNotice],
  [deliverVoucherJob, deliverVoucher],
] as const;

export const saleTasks = [
  ...JOB_OPERATIONS.map(([job, operation]) =>
    defineJobTask(job, (dependencies, { saleId }) => operation(dependencies, saleId)),
  ),
  defineScheduledTask('expire_sales', '* * * * *', expireOverdueSales),
  defineScheduledTask('warn_of_expiring_sales', '*/5 * * * *', warnOfExpiringSales),
  defineScheduledTask('reconcile_payments', '*/3 * * * *', reconcilePayments),
];
