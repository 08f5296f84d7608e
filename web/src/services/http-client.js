import axios from 'axios';
import { API_RESPONSE_HEADER } from '@dutytap/domain/api-protocol';

const REQUEST_TIMEOUT_MS = 30_000;

export class ApiError extends Error {
  /** `status` is null when the API did not answer. */
  constructor({ status = null, code, message, details }) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

async function convertToApiError({ response, message }) {
  if (!response?.headers[API_RESPONSE_HEADER]) {
    return new ApiError({ code: 'network_error', message });
  }
  // With `responseType: 'blob'`, the error body is a Blob too.
  const body = response.data instanceof Blob ? JSON.parse(await response.data.text()) : response.data;
  return new ApiError({ ...body, status: response.status });
}

/** Sends the axios request `config` without credentials. Returns the response body or throws an ApiError. */
export async function sendRequest(config) {
  try {
    const response = await axios.request({ timeout: REQUEST_TIMEOUT_MS, ...config });
    return response.data;
  } catch (error) {
    throw await convertToApiError(error);
  }
}
