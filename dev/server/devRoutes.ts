import {randomUUID} from 'node:crypto';
import {ApiError, formatValidationError} from '@tallygoose/core/protocol';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {FakeIntegrations} from './fakeIntegrations';

/** The routes through which the browser's stand-ins reach the server's. */
export function registerDevRoutes(
  fastify: FastifyInstance,
  {identityProviders, appStore}: FakeIntegrations,
): void {
  function addRoute<Body>(
    path: string,
    schema: z.ZodType<Body>,
    handleRequest: (body: Body) => Promise<object>,
  ) {
    fastify.post(`/dev/${path}`, async request => {
      const result = schema.safeParse(request.body);
      if (!result.success) {
        throw new ApiError(
          'invalid_request',
          formatValidationError(result.error),
        );
      }
      return handleRequest(result.data);
    });
  }

  addRoute(
    'identity-tokens',
    z.object({
      subject: z.string(),
      name: z.string().optional(),
      nonce: z.string(),
    }),
    async ({subject, ...claims}) => ({
      identityToken: await identityProviders.google.signIdentityToken({
        sub: subject,
        ...claims,
      }),
    }),
  );
  addRoute('store/purchases', z.object({}), async () => {
    const transactionId = randomUUID();
    return {transactionId, receipt: await appStore.signReceipt(transactionId)};
  });
  addRoute(
    'store/refunds',
    z.object({transactionId: z.uuid()}),
    async ({transactionId}) => {
      const {statusCode} = await fastify.inject({
        method: 'POST',
        url: '/app-store/notifications',
        body: await appStore.signRefundNotification(transactionId),
      });
      return {notificationStatus: statusCode};
    },
  );
}
