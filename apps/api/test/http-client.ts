/** A client that returns every response, error statuses included, with its body parsed. */
export function createHttpClient(baseUrl: string, getHeaders = async () => ({})) {
  async function request(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'Accept-Language': 'en',
        'Content-Type': 'application/json',
        ...(await getHeaders()),
        ...headers,
      },
      body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }
  return {
    request,
    get: (path: string, headers?: object) => request('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: object) => request('POST', path, body, headers),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string, body?: unknown) => request('DELETE', path, body),
  };
}
