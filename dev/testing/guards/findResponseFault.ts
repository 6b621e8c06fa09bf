import { errorStatuses, type ErrorBody } from '@stickside/contract';

/** Describes a response that is neither a success nor a refusal in the `{ code, message }` format. */
export function findResponseFault({
  status,
  body,
}: {
  status: number;
  body: Partial<ErrorBody>;
}): string | undefined {
  const isRefusal =
    status < 500 && body.code && errorStatuses[body.code] === status && body.message;
  return status < 400 || isRefusal ? undefined : `${status} ${JSON.stringify(body)}`;
}
