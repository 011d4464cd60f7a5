import { formatDate } from '../../../domain/date-format.ts';
import { idParamsSchema } from '../../../http/field-schemas.ts';
import { decideKycSubmission } from '../../../modules/identity/decide-kyc-submission.ts';
import { getKycSubmission } from '../../../modules/identity/get-kyc-submission.ts';
import { listKycSubmissions } from '../../../modules/identity/list-kyc-submissions.ts';
import { readKycPhoto } from '../../../modules/identity/read-kyc-photo.ts';
import {
  kycDecisionSchema,
  kycPhotoParamsSchema,
  kycSubmissionQuerySchema,
} from '../../../modules/identity/schemas.ts';
import { createConfirmView, createOptions, createTable } from '../blocks.ts';
import { type BaseContext, definePage } from '../define-page.ts';
import { parseForm } from '../parse-form.ts';
import { toStatus } from '../status-values.ts';
import type { Block, ImageItem } from '../view.ts';
import { toPartnerLink } from './partner-parts.ts';

type Submission = Awaited<ReturnType<typeof getKycSubmission>>;

const queuePage = definePage({
  path: '/identity',
  access: 'admin',
  query: kycSubmissionQuerySchema,
  render: async ({ dependencies, text, format, query }) => {
    const { identity, partners, common } = text;
    const { state = 'pending' } = query;
    return {
      title: identity.title,
      blocks: [
        {
          type: 'filters',
          chips: { name: 'state', value: state, options: createOptions(identity.filters) },
        },
        createTable(
          await listKycSubmissions(dependencies.db, { ...query, state }),
          [
            {
              label: identity.legalName,
              getValue: ({ id, legalName, partner }) => ({
                text: legalName,
                caption: partner.email,
                href: `/console/identity/${id}`,
              }),
            },
            {
              label: partners.type,
              getValue: ({ partner }) => partner.partnerType && partners.types[partner.partnerType],
            },
            { label: common.zone, getValue: ({ partner }) => partner.zone },
            {
              label: identity.submittedAt,
              getValue: (submission) => format.instant(submission.submittedAt),
            },
            {
              label: common.status,
              getValue: (submission) => toStatus(identity.states, submission.state),
            },
          ],
          { iconName: 'idCard', ...identity.empty },
        ),
      ],
    };
  },
});

function createIdentityBlock(
  { text: { identity }, locale }: BaseContext,
  submission: Submission,
): Block {
  return {
    type: 'details',
    title: identity.declaredData,
    rows: [
      [identity.legalName, submission.legalName],
      [identity.birthDate, formatDate(submission.birthDate, locale, 'long')],
      ['CURP', submission.curp],
      ['RFC', submission.rfc],
    ],
  };
}

const reviewPage = definePage({
  path: '/identity/:id',
  access: 'admin',
  params: idParamsSchema,
  render: async (context) => {
    const { dependencies, text, format, params } = context;
    const { identity, partners, common } = text;
    const submission = await getKycSubmission(dependencies.db, params.id);
    const { partner, decidedAt } = submission;
    const url = `/console/identity/${submission.id}`;
    const isPending = submission.state === 'pending';
    const images = (['idPhoto', 'selfie'] as const)
      .filter((photoName) => submission[`${photoName}Key`])
      .map((photoName): ImageItem => {
        const photoUrl = `${url}/photos/${photoName}`;
        return { url: photoUrl, href: photoUrl, label: identity.photos[photoName] };
      });
    return {
      title: submission.legalName,
      status: toStatus(identity.states, submission.state),
      backUrl: '/console/identity',
      actions: [
        isPending && { label: identity.approve.action, href: `${url}/approve`, variant: 'primary' },
        isPending && { label: identity.reject.action, href: `${url}/reject`, variant: 'danger' },
      ],
      blocks: [
        submission.isCurpInUse && {
          type: 'banner',
          tone: 'danger',
          message: text.errors.curp_in_use,
        },
        images.length > 0
          ? { type: 'images', items: images }
          : { type: 'banner', tone: 'neutral', message: identity.photosDeleted },
      ],
      asideBlocks: [
        createIdentityBlock(context, submission),
        isPending && { type: 'banner', tone: 'primary', message: identity.checklist },
        {
          type: 'details',
          title: partners.account,
          rows: [
            [partners.partner, toPartnerLink(context, submission.userId, partner.name)],
            [common.email, partner.email],
            [partners.type, partner.partnerType && partners.types[partner.partnerType]],
            [identity.submittedAt, format.instant(submission.submittedAt)],
            [identity.decidedAt, decidedAt && format.instant(decidedAt)],
            [common.reason, submission.rejectReason],
          ],
        },
      ],
    };
  },
});

const photoPage = definePage({
  path: '/identity/:id/photos/:photoName',
  access: 'admin',
  params: kycPhotoParamsSchema,
  render: async ({ dependencies, operator, params, response }) => {
    response.type('image/jpeg').send(await readKycPhoto(dependencies, operator, params));
    return undefined;
  },
});

function defineDecisionPage(action: 'approve' | 'reject') {
  const state = action === 'approve' ? 'approved' : 'rejected';
  return definePage({
    path: `/identity/:id/${action}`,
    access: 'admin',
    params: idParamsSchema,
    render: async (context) => {
      const { identity, common } = context.text;
      const submission = await getKycSubmission(context.dependencies.db, context.params.id);
      const hint = identity.reasonHint(common.languages[submission.partner.locale]);
      return createConfirmView({
        ...identity[action],
        summary: createIdentityBlock(context, submission),
        fields:
          action === 'reject'
            ? [{ name: 'reason', control: 'textarea', label: common.reason, hint }]
            : [],
        submitLabel: identity[action].action,
        isDestructive: action === 'reject',
        backUrl: `/console/identity/${submission.id}`,
      });
    },
    submit: async ({ dependencies, operator, params, form }) => {
      const decision = parseForm(kycDecisionSchema, { state, reason: form.reason });
      await decideKycSubmission(dependencies, operator, params.id, decision);
      return { redirectUrl: '/console/identity', notice: state };
    },
  });
}

export const identityPages = [
  queuePage,
  reviewPage,
  photoPage,
  defineDecisionPage('approve'),
  defineDecisionPage('reject'),
];
