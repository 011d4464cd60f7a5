import type { Localized } from '../domain/locale.ts';

const es = {
  adults: (count: number): string => (count === 1 ? '1 adulto' : `${count} adultos`),
  children: (count: number): string => (count === 1 ? '1 niño' : `${count} niños`),
  cancunTime: (time: string) => `${time} h, Cancún`,
  date: 'Fecha',
  time: 'Hora',
  name: 'Nombre',
  guests: 'Viajeros',
  meetAt: 'Encuentro',
  pickupAt: 'Recogida',
  flight: 'Vuelo',
  total: 'Total',
  paid: 'Pagado',
  bookingCode: 'Código de reserva',
  booked: (name: string) => `¡Ya tienes tu reserva, ${name}!`,
  showCode: 'Muestra este código al llegar',
  qrDescription: 'Código QR de tu voucher',
  openVoucher: 'Abrir mi voucher',
  openMap: 'Ver mapa',
  beforeYouGo: 'Antes de ir',
  defaultInstructions: 'Llega 15 minutos antes, con este voucher y una identificación.',
  whatToBring: 'Qué llevar',
  cancellationPolicy: 'Política de cancelación',
  defaultCancellationPolicy:
    'Para cambiar o cancelar tu reserva, escribe a soporte con tu código antes de la hora de inicio.',
  contactSupport: 'Contactar a soporte',
  supportGreeting: (code: string) => `Hola, necesito ayuda con mi reserva ${code}.`,
  voucherSubject: (productName: string, date: string, code: string) =>
    `Tu voucher: ${productName}, ${date} (${code})`,
  mailFooter: (operatorName: string, supportPhone: string) =>
    `Importes en pesos mexicanos (MXN).\nOperado por ${operatorName}\nTel. ${supportPhone}`,
  refundTitle: (amount: string) => `Te devolvemos ${amount}`,
  refundCauses: {
    operator: 'Tu reserva se canceló y su voucher ya no es válido.',
    gateway: 'Tu pago fue reembolsado, así que esta reserva ya no es válida.',
    late_capture:
      'Tu pago llegó cuando el enlace ya había vencido o se había cancelado, así que no pudimos confirmar tu reserva.',
    capture_mismatch: 'El cargo no coincidió con tu reserva, así que no pudimos confirmarla.',
  },
  refundTiming:
    'El dinero regresa a la misma tarjeta; tu banco puede tardar unos días en mostrarlo.',
};

const en: typeof es = {
  adults: (count) => (count === 1 ? '1 adult' : `${count} adults`),
  children: (count) => (count === 1 ? '1 child' : `${count} children`),
  cancunTime: (time) => `${time} Cancún time`,
  date: 'Date',
  time: 'Time',
  name: 'Name',
  guests: 'Guests',
  meetAt: 'Meet at',
  pickupAt: 'Pickup at',
  flight: 'Flight',
  total: 'Total',
  paid: 'Paid',
  bookingCode: 'Booking code',
  booked: (name) => `You’re booked, ${name}`,
  showCode: 'Show this code at check-in',
  qrDescription: 'QR code of your voucher',
  openVoucher: 'Open my voucher',
  openMap: 'Open map',
  beforeYouGo: 'Before you go',
  defaultInstructions: 'Arrive 15 minutes early, with this voucher and an ID.',
  whatToBring: 'What to bring',
  cancellationPolicy: 'Cancellation policy',
  defaultCancellationPolicy:
    'To change or cancel your booking, message support with your code before the start time.',
  contactSupport: 'Contact support',
  supportGreeting: (code) => `Hello, I need help with my booking ${code}.`,
  voucherSubject: (productName, date, code) => `Your voucher: ${productName}, ${date} (${code})`,
  mailFooter: (operatorName, supportPhone) =>
    `Amounts are in Mexican pesos (MXN).\nOperated by ${operatorName}\nTel. ${supportPhone}`,
  refundTitle: (amount) => `We’re refunding ${amount}`,
  refundCauses: {
    operator: 'Your booking was cancelled, and its voucher is no longer valid.',
    gateway: 'Your payment was refunded, so this booking is no longer valid.',
    late_capture:
      'Your payment arrived after the link had expired or been cancelled, so we couldn’t confirm your booking.',
    capture_mismatch: 'The charge didn’t match your booking, so we couldn’t confirm it.',
  },
  refundTiming: 'The money goes back to the same card; your bank may take a few days to show it.',
};

/** Text that the customer's pages and mail share. */
export const bookingText: Localized<typeof es> = { es, en };
