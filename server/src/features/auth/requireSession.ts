import type { ServerContext } from '../../Context';
import { readDeviceHeader, type Router } from '../../shared/http/routing';
import { authenticateAccessToken } from './application/authenticateAccessToken';

/** Authenticates every request to `router` before its body is read, and sets `callerContext`. */
export function requireSession(router: Router, context: ServerContext): void {
  router.decorateRequest('callerContext');
  router.addHook('onRequest', async request => {
    const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    const { user, sessionId } = await authenticateAccessToken(context, accessToken);
    request.callerContext = {
      ...context,
      actor: user,
      sessionId,
      device: readDeviceHeader(request),
      now: new Date(context.getTime()).toISOString(),
    };
  });
}
