import type { Localized } from '../../domain/locale.ts';

/** By task name. */
export const TASK_LABELS: Record<string, Localized> = {
  cancel_payment_intent: { es: 'Cerrar un cobro sin pagar', en: 'Close an unpaid charge' },
  complete_refund: { es: 'Completar un reembolso', en: 'Complete a refund' },
  delete_expired_console_rows: {
    es: 'Borrar sesiones de la consola',
    en: 'Delete old console sessions',
  },
  delete_expired_credentials: { es: 'Borrar códigos vencidos', en: 'Delete expired codes' },
  delete_old_notifications: { es: 'Borrar avisos antiguos', en: 'Delete old notifications' },
  deliver_voucher: { es: 'Enviar un voucher', en: 'Send a voucher' },
  expire_sales: { es: 'Vencer enlaces de pago', en: 'Expire payment links' },
  mail_refund_notice: { es: 'Avisar de un reembolso', en: 'Send a refund notice' },
  reconcile_payments: { es: 'Conciliar los cobros', en: 'Reconcile charges' },
  run_weekly_payouts: { es: 'Calcular los pagos de la semana', en: 'Run the weekly payouts' },
  send_clabe_mail: { es: 'Confirmar un cambio de CLABE', en: 'Confirm a CLABE change' },
  send_console_code: { es: 'Enviar un código de la consola', en: 'Send a console sign-in code' },
  send_follow_up_reminders: { es: 'Recordar los seguimientos', en: 'Send follow-up reminders' },
  send_invitation_mail: { es: 'Enviar una invitación de equipo', en: 'Send a team invitation' },
  send_push: { es: 'Enviar un aviso a un socio', en: 'Notify a partner' },
  sync_payment: { es: 'Consultar un cobro', en: 'Check a charge' },
  unlock_abandoned_jobs: { es: 'Reanudar tareas interrumpidas', en: 'Resume interrupted jobs' },
  warn_of_expiring_sales: { es: 'Avisar de enlaces por vencer', en: 'Warn of expiring links' },
};
