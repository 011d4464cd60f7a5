import type { ErrorRequestHandler } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { toApiError } from '../../http/handle-errors.ts';
import { customerLayoutText } from '../../i18n/customer-layout.ts';
import { getPageLocale, sendCustomerPage } from './send-customer-page.ts';

/** Shows a page instead of JSON when a customer page fails. */
export function createPageErrorHandler({ config, logger }: Dependencies): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status } = toApiError(error, logger);
    const locale = getPageLocale(request);
    const isUnknownLink = [400, 404, 422].includes(status);
    const { title, message } = customerLayoutText[locale][isUnknownLink ? 'notFound' : 'failure'];
    sendCustomerPage(config, response.status(isUnknownLink ? 404 : status), {
      template: 'status',
      locale,
      title,
      data: { message, iconName: isUnknownLink ? 'link' : 'cloudOffline', badgeColor: 'orange' },
    });
  };
}
