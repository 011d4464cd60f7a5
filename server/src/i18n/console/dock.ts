import type { Localized } from '../../domain/locale.ts';
import { formatCount } from './format-count.ts';

const es = {
  checkIn: {
    product: 'Producto que estás recibiendo',
    anyProduct: 'Cualquier producto',
    startCamera: 'Escanear con la cámara',
    cameraUnavailable:
      'No pudimos abrir la cámara. Dale permiso en el navegador (requiere HTTPS) o escribe el código.',
    connectionFailed: 'No recibimos respuesta. Revisa tu conexión y vuelve a intentarlo.',
    code: 'Código de reserva',
    submit: 'Validar',
    pending: 'Validando…',
    scanNext: 'Siguiente voucher',
    tryAgain: 'Intentar de nuevo',
    checkInAnyway: 'Hacer check-in de todos modos',
    outcomes: {
      valid: { title: 'Válido', message: 'Check-in registrado. Pueden pasar.' },
      already_checked_in: { title: 'Ya se usó', message: 'Primer check-in:' },
      product_mismatch: { title: 'Otro producto', message: 'Este voucher es de otro producto.' },
      date_mismatch: { title: 'Otra fecha', message: 'Este voucher no es para hoy.' },
      sale_not_paid: { title: 'Sin pagar', message: 'Esta reserva no tiene un pago.' },
      sale_refunded: { title: 'Reembolsado', message: 'Este voucher ya no es válido.' },
      not_found: { title: 'No existe', message: 'Ninguna reserva tiene ese código. Revísalo.' },
    },
  },
  manifest: {
    bookings: 'Reservas',
    guests: 'Personas',
    checkedIn: 'Llegaron',
    closed: 'Cerrada',
    closedCaption: 'Esta salida está cerrada.',
    wholeDay: 'Lista del día',
    bookingCount: (count: number) => formatCount(count, 'reserva'),
    guestCount: (count: number) => formatCount(count, 'persona'),
    guestProgress: (checkedInCount: number, guestCount: number) =>
      `${checkedInCount} de ${guestCount}`,
    empty: {
      title: 'No hay reservas este día',
      message: 'Las reservas aparecen aquí en cuanto se pagan.',
    },
    closeDeparture: 'Cerrar una salida',
    chooseProduct: 'Elige un producto',
    chooseSubtitle: 'Elige el producto, la fecha y el horario.',
    close: {
      title: 'Cerrar la salida',
      action: 'Cerrar salida',
      warning:
        'Deja de venderse y sus ventas sin pagar se cancelan. Los reembolsos y las cancelaciones no se pueden deshacer.',
      alreadyClosed:
        'La salida ya está cerrada a la venta. Falta resolver las ventas que siguen en ella.',
      paidSales: 'Ventas pagadas',
      unpaidSales: 'Ventas sin pagar',
      resolution: '¿Qué hacemos con las ventas pagadas?',
      resolutions: { refund: 'Reembolsarlas', move: 'Moverlas a otra salida' },
    },
    reopen: {
      title: 'Reabrir la salida',
      action: 'Reabrir',
      warning:
        'Los socios podrán venderla de nuevo. Las ventas canceladas, movidas o reembolsadas no cambian.',
    },
  },
};

const en: typeof es = {
  checkIn: {
    product: 'Product you’re receiving',
    anyProduct: 'Any product',
    startCamera: 'Scan with the camera',
    cameraUnavailable:
      'We couldn’t open the camera. Allow it in the browser (it needs HTTPS), or type the code.',
    connectionFailed: 'We got no answer. Check your connection and try again.',
    code: 'Booking code',
    submit: 'Check',
    pending: 'Checking…',
    scanNext: 'Next voucher',
    tryAgain: 'Try again',
    checkInAnyway: 'Check in anyway',
    outcomes: {
      valid: { title: 'Valid', message: 'Checked in. They can go ahead.' },
      already_checked_in: { title: 'Already used', message: 'First check-in:' },
      product_mismatch: {
        title: 'Another product',
        message: 'This voucher is for another product.',
      },
      date_mismatch: { title: 'Another date', message: 'This voucher is not for today.' },
      sale_not_paid: { title: 'Unpaid', message: 'This booking has no payment.' },
      sale_refunded: { title: 'Refunded', message: 'This voucher is no longer valid.' },
      not_found: { title: 'Not found', message: 'No booking has that code. Check it.' },
    },
  },
  manifest: {
    bookings: 'Bookings',
    guests: 'Guests',
    checkedIn: 'Checked in',
    closed: 'Closed',
    closedCaption: 'This departure is closed.',
    wholeDay: 'Whole day’s list',
    bookingCount: (count) => formatCount(count, 'booking'),
    guestCount: (count) => formatCount(count, 'guest'),
    guestProgress: (checkedInCount, guestCount) => `${checkedInCount} of ${guestCount}`,
    empty: {
      title: 'No bookings on this day',
      message: 'Bookings appear here as soon as they are paid.',
    },
    closeDeparture: 'Close a departure',
    chooseProduct: 'Choose a product',
    chooseSubtitle: 'Choose the product, the date and the time.',
    close: {
      title: 'Close the departure',
      action: 'Close departure',
      warning:
        'It goes off sale and its unpaid sales are cancelled. Refunds and cancellations can’t be undone.',
      alreadyClosed:
        'The departure is already off sale. The sales that remain on it still need a decision.',
      paidSales: 'Paid sales',
      unpaidSales: 'Unpaid sales',
      resolution: 'What happens to the paid sales?',
      resolutions: { refund: 'Refund them', move: 'Move them to another departure' },
    },
    reopen: {
      title: 'Reopen the departure',
      action: 'Reopen',
      warning:
        'Partners can sell it again. Sales that were cancelled, moved or refunded don’t change.',
    },
  },
};

export const dockText: Localized<typeof es> = { es, en };
