/** On every API response. Clients use it to tell the API from a proxy's error page or a Wi-Fi login page. */
export const API_RESPONSE_HEADER = 'x-dutytap-api';
