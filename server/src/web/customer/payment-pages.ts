import { type Request, type Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { getEffectiveState } from '../../domain/sale-state.ts';
import { createNotFoundError } from '../../errors.ts';
import { bookingText } from '../../i18n/booking.ts';
import { paymentPagesText } from '../../i18n/payment-pages.ts';
import { findCoverPhotos } from '../../modules/catalog/product-photos.ts';
import { describeBooking } from '../../modules/sales/describe-booking.ts';
import { readRateLimitedSale } from '../../modules/sales/payment-link-routes.ts';
import { readBookingByLink } from '../../modules/sales/read-booking.ts';
import { trySyncPayment } from '../../modules/sales/sync-payment.ts';
import { buildCalendarFile } from '../../modules/sales/voucher-files.ts';
import {
  type BookingView,
  buildLinkView,
  buildProcessingView,
  type ViewContext,
} from './booking-views.ts';
import { getPageLocale, sendCustomerPage } from './send-customer-page.ts';

export function createPaymentRouter(dependencies: Dependencies): Router {
  const { db, clock, config } = dependencies;
  // Bank authentication takes the frame to the card issuer's site, which is not known in advance.
  const frameSource = config.PUBLIC_URL.startsWith('https:') ? 'https:' : 'https: http:';

  async function readContext(request: Request<{ token: string }>): Promise<ViewContext> {
    const booking = await readBookingByLink(db, request.params.token);
    const locale = getPageLocale(request, booking.sale.customerLocale);
    const description = describeBooking(config, booking, locale);
    const state = getEffectiveState(booking.sale, clock.getTime());
    return { booking, description, state, locale };
  }

  async function sendView(response: Response, context: ViewContext, view: BookingView) {
    const { booking, description, state, locale } = context;
    const { productId, linkToken } = booking.sale;
    const photoUrl = (await findCoverPhotos(dependencies, [productId])).get(productId)?.cardUrl;
    sendCustomerPage(config, response, {
      template: view.template,
      locale,
      // The title and the preview are visible in a chat, so they name no customer.
      title: description.productName,
      preview: {
        title: description.productName,
        description: `${description.date} · ${description.time}`,
        imageUrl: photoUrl,
      },
      stylesheets: ['booking.css'],
      scripts: ['booking.js'],
      frameSource: view.template === 'payment' ? frameSource : undefined,
      data: {
        ...view.values,
        text: { ...bookingText[locale], ...paymentPagesText[locale] },
        booking: description,
        supportUrl: description.supportUrl,
        linkPath: `/pay/${linkToken}`,
        polledState: view.isPolling ? state : undefined,
        photoUrl,
      },
    });
  }

  return Router()
    .get('/pay/:token', async (request, response) => {
      const context = await readContext(request);
      await sendView(response, context, await buildLinkView(context));
    })
    .get('/pay/:token/return', async (request, response) => {
      const sale = await readRateLimitedSale(dependencies, request.params.token);
      await trySyncPayment(dependencies, sale);
      const context = await readContext(request);
      if (context.state === 'awaiting_payment') {
        await sendView(response, context, buildProcessingView(context));
      } else {
        response.redirect(303, `/pay/${sale.linkToken}?lang=${context.locale}`);
      }
    })
    .get('/pay/:token/calendar.ics', async (request, response) => {
      const { booking, description, state } = await readContext(request);
      if (state !== 'paid') throw createNotFoundError('Voucher');
      const { filename, content } = buildCalendarFile(booking, description);
      response.attachment(filename).send(content);
    });
}
