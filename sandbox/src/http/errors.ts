/** A refusal in Heroku's shape: `{id, message}` and sometimes more. */
export class HerokuError extends Error {
  readonly status: number;
  readonly body: Record<string, unknown>;
  readonly headers: Record<string, string>;

  constructor(
    status: number,
    id: string,
    message: string,
    { headers = {}, ...fields }: { headers?: Record<string, string>; [field: string]: unknown } = {},
  ) {
    super(message);
    this.status = status;
    this.body = { id, message, ...fields };
    this.headers = headers;
  }
}

export const unauthorized = (): HerokuError =>
  new HerokuError(401, 'unauthorized', 'Invalid credentials provided.');

export const notFound = (resource: string): HerokuError =>
  new HerokuError(404, 'not_found', `Couldn't find that ${resource}.`, { resource });

export const invalidParams = (message: string): HerokuError =>
  new HerokuError(422, 'invalid_params', message);

export function fail(error: Error): never {
  throw error;
}
