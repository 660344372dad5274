// Named outright because Jest's React Native presets would pick axios's build without HTTP.
import axios from 'axios/dist/node/axios.cjs';

/** Calls the API from Node, as whoever holds `token`. A route is written 'GET /lines'. */
export const createCaller = (baseURL, token) => {
  /** Gives `{ status, body, headers }`, whatever the status. */
  const attempt = async (route, data) => {
    const [method, url] = route.split(' ');
    const response = await axios({
      baseURL,
      method,
      url,
      data,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      adapter: 'http',
      proxy: false,
      validateStatus: null,
    });
    return { status: response.status, body: response.data, headers: response.headers };
  };

  /** Gives the body, and throws an error with the `code` of a refusal. */
  const call = async (route, data) => {
    const { status, body } = await attempt(route, data);
    if (status < 400) return body;
    const error = new Error(`${route} answered ${status}: ${body.message}`);
    throw Object.assign(error, { code: body.code });
  };

  return { attempt, call };
};
