import winston from 'winston';

const { combine, timestamp, json } = winston.format;

export const createLogger = (level, transport = new winston.transports.Console()) =>
  winston.createLogger({
    level,
    format: combine(timestamp(), json({ deterministic: false })),
    transports: [transport],
  });

/** Database errors carry the failed row and its parameters, which must stay out of the log. */
export const describeError = (error) => ({
  error: `${error.name}: ${error.message}`,
  stack: error.stack,
});
