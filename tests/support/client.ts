import type { AnswerTo } from "./answers";

/** Speaks HTTP as one person. `get`, `post`... answer the body and throw on a refusal; `send` answers whatever came. */
export class Client {
  accessToken = "";
  refreshToken = "";

  /** With an account, it signs in again when a test moves the clock past its token. */
  constructor(
    readonly base: string,
    readonly account?: { email: string; password: string },
  ) {}

  async send(method, path, body?, headers = {}) {
    const answer = await this.sendOnce(method, path, body, headers);
    if (answer.status !== 401 || !this.account || !(await this.signIn())) return answer;
    return this.sendOnce(method, path, body, headers);
  }

  async sendOnce(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.base + path, {
      method: method.toUpperCase(),
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        "accept-language": "en",
        ...(isJson && { "content-type": "application/json" }),
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answeredJson = response.headers.get("content-type")?.startsWith("application/json");
    return { status: response.status, headers: response.headers, body: answeredJson ? JSON.parse(`${bytes}`) : bytes };
  }

  async signIn() {
    const { status, body } = await this.sendOnce("post", "/auth/sign-in", this.account);
    if (status === 200) Object.assign(this, { accessToken: body.accessToken, refreshToken: body.refreshToken });
    return status === 200 ? body.user : undefined;
  }

  async succeed<Method extends string, Path extends string>(
    method: Method,
    path: Path,
    body?,
  ): Promise<AnswerTo<Method, Path>> {
    const answer = await this.send(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** The status and the refusal's fields in one object, for `toMatchObject({ status: 409, code: "overlap" })`. */
  async refusal(method, path, body?) {
    const answer = await this.send(method, path, body);
    return { ...answer.body, status: answer.status };
  }

  get = <Path extends string>(path: Path) => this.succeed("get", path);
  post = <Path extends string>(path: Path, body?) => this.succeed("post", path, body);
  put = <Path extends string>(path: Path, body?) => this.succeed("put", path, body);
  patch = <Path extends string>(path: Path, body?) => this.succeed("patch", path, body);
  delete = <Path extends string>(path: Path, body?) => this.succeed("delete", path, body);
}
