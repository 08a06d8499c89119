import pino from 'pino';

export const withoutAddresses = (text) => String(text).replace(/\S{1,64}@\S+/g, '[address]');

// Library errors carry SQL, bound values and mail recipients, so only these parts are kept.
const describeError = (error) => ({
  type: error?.name,
  code: error?.code ?? error?.parent?.code,
  message: withoutAddresses(error?.message ?? error),
  stack: error?.stack?.match(/^ +at .*$/gm)?.join('\n'),
});

export const createLog = ({ logLevel }) =>
  pino({ level: logLevel, serializers: { err: describeError } });
