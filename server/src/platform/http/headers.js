import cors from 'cors';
import helmet from 'helmet';

const isWeb = (url) => url.protocol.startsWith('http');

export function securityHeaders({ publicUrl, returnUrls }) {
  const secure = publicUrl.startsWith('https:');
  const returns = returnUrls.map((url) => new URL(url));

  return [
    helmet({
      // The sign-in popup has to reach the window that opened it.
      crossOriginOpenerPolicy: false,
      strictTransportSecurity: secure,
      contentSecurityPolicy: {
        directives: {
          formAction: ["'self'", ...returns.map((url) => (isWeb(url) ? url.origin : url.protocol))],
          // Photos need the session token, so the web app fetches them into blobs.
          imgSrc: ["'self'", 'data:', 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:', publicUrl.replace(/^http/, 'ws')],
          upgradeInsecureRequests: secure ? [] : null,
        },
      },
    }),
    cors({
      origin: returns.filter(isWeb).map((url) => url.origin),
      exposedHeaders: ['X-Server-Time', 'Retry-After'],
      maxAge: 7200,
    }),
  ];
}
