/** A JSON client for the server and the mock server. A status other than 2xx throws. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token = '',
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.sendRequest('POST', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest('PATCH', path, body);
  }

  async listItems<Item>(path: string): Promise<Item[]> {
    return (await this.get<{ items: Item[] }>(path)).items;
  }

  async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
