import { ApiError } from './api-error';

export const digest = async (bytes) => {
  if (!crypto.subtle) throw new ApiError({ code: 'package_needs_https' });
  return crypto.subtle.digest('SHA-256', bytes);
};
