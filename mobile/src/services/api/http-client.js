import axios from 'axios';
import { API_RESPONSE_HEADER } from '@dutytap/domain/api-protocol';
import { ApiError } from '@dutytap/domain/api-error';

export const REQUEST_TIMEOUT_MS = 10_000;

function isApiResponse({ status, headers, data }) {
  return Boolean(headers[API_RESPONSE_HEADER]) && (status === 204 || typeof data === 'object');
}

export function createHttpClient({ baseUrl, adapter }) {
  const axiosInstance = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  /** Sends the axios request `config` and returns the response body, or throws an ApiError. */
  async function sendRequest(config) {
    const response = await axiosInstance.request(config).catch((error) => {
      throw new ApiError({ code: 'network_error', message: error.message });
    });
    const { status, data } = response;
    if (!isApiResponse(response)) {
      throw new ApiError({
        code: 'network_error',
        message: `Response with status ${status} is not from the API`,
      });
    }
    if (status >= 400) {
      throw new ApiError({ ...data, status });
    }
    return data;
  }

  return { sendRequest };
}
