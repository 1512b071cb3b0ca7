import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings/settings.ts';

const SELF = "'self'";
const NONE = "'none'";

export function addSecurityHeaders(app: FastifyInstance, settings: Settings): void {
  const isHttps = settings.publicUrl?.startsWith('https:') ?? false;
  // Fastify's own plugin for helmet builds these headers anew for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults upgrade every request to HTTPS, which local mode does not have.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF],
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        // Clients' social_dm photos and voice notes stay at the channel's own address.
        imgSrc: [SELF, 'blob:', 'data:', 'https:'],
        mediaSrc: [SELF, 'https:'],
        fontSrc: [SELF, 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    // Browsers ignore these two on a plain-HTTP LAN address, and report an error.
    crossOriginOpenerPolicy: settings.mode !== 'lan',
    originAgentCluster: settings.mode !== 'lan',
    // Under "no-referrer", a page's own forms send "Origin: null", which local mode refuses.
    referrerPolicy: { policy: 'same-origin' },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, next) => setHeaders(request.raw, reply.raw, () => next()));
}
