import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../errors.ts';
import { toApiError } from '../../http/handle-errors.ts';
import { customerLayoutText } from '../../i18n/customer-layout.ts';
import { getPageLocale, sendCustomerPage } from './send-customer-page.ts';

const UNKNOWN_LINK_STATUSES = [400, 404, 422];

/** Gives a browser the 404 page, for example for a truncated link. An API client gets JSON. */
export const handleUnknownPage: RequestHandler = (request, _response, next) => {
  if (request.accepts(['json', 'html']) === 'html') throw createNotFoundError('Page');
  next();
};

/** Shows a page instead of JSON when a customer page fails. */
export function createPageErrorHandler({ config, logger }: Dependencies): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status } = toApiError(error, logger);
    const locale = getPageLocale(request);
    const isUnknownLink = UNKNOWN_LINK_STATUSES.includes(status);
    const { title, message } = customerLayoutText[locale][isUnknownLink ? 'notFound' : 'failure'];
    sendCustomerPage(config, response.status(isUnknownLink ? 404 : status), {
      template: 'unavailable',
      locale,
      title,
      data: {
        message,
        iconName: isUnknownLink ? 'link' : 'cloudOffline',
        canRetry: !isUnknownLink,
      },
    });
  };
}
