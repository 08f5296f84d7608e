import axios from 'axios';
import { API_RESPONSE_HEADER } from '@dutytap/domain/api-protocol';
import { ApiError } from '@dutytap/domain/api-error';

const REQUEST_TIMEOUT_MS = 30_000;

// A proxy's error page or a Wi-Fi login page can have any status, including 200.
function isApiResponse(response) {
  return Boolean(response?.headers[API_RESPONSE_HEADER]);
}

async function convertToApiError({ response, message }) {
  if (!isApiResponse(response)) {
    return new ApiError({ code: 'network_error', message });
  }
  // With `responseType: 'blob'`, the error body is a Blob too.
  const body = response.data instanceof Blob ? JSON.parse(await response.data.text()) : response.data;
  return new ApiError({ ...body, status: response.status });
}

/** Sends the axios request `config` without credentials. Returns the response body or throws an ApiError. */
export async function sendRequest(config) {
  const response = await axios.request({ timeout: REQUEST_TIMEOUT_MS, ...config }).catch(async (error) => {
    throw await convertToApiError(error);
  });
  if (!isApiResponse(response)) {
    throw new ApiError({ code: 'network_error', message: `The response lacks ${API_RESPONSE_HEADER}` });
  }
  return response.data;
}
