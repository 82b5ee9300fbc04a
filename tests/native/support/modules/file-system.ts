// expo-file-system over a Map, throwing where the real one does. Its uploader sends the bytes for real.
export const disk = new Map<string, Buffer>();
const folders = new Set(["file:///documents", "file:///cache"]);

export const Paths = { document: "file:///documents", cache: "file:///cache" };

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join("/");

export class Directory {
  readonly uri: string;
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    folders.add(this.uri);
  }
  delete() {
    if (!folders.delete(this.uri)) throw new Error(`No folder ${this.uri}`);
    for (const uri of disk.keys()) if (uri.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

export class File {
  readonly uri: string;
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  private get content() {
    if (!this.exists) throw new Error(`No file ${this.uri}`);
    return disk.get(this.uri);
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return this.content.length;
  }
  async bytes() {
    return new Uint8Array(this.content);
  }
  create({ overwrite = false } = {}) {
    if (!folders.has(this.uri.slice(0, this.uri.lastIndexOf("/")))) throw new Error(`No folder for ${this.uri}`);
    if (this.exists && !overwrite) throw new Error(`${this.uri} exists`);
    disk.set(this.uri, Buffer.alloc(0));
  }
  write(content, { append = false } = {}) {
    disk.set(this.uri, Buffer.concat([...(append ? [this.content] : []), Buffer.from(content)]));
  }
  copy(target) {
    target.create();
    target.write(this.content);
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error(`No file ${this.uri}`);
  }
}

export const FileSystemUploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };
export const FileSystemSessionType = { BACKGROUND: 0, FOREGROUND: 1 };

export const createUploadTask = jest.fn((url, uri, { headers }, onProgress) => ({
  async uploadAsync() {
    const body = await new File(uri).bytes();
    onProgress({ totalBytesSent: body.length, totalBytesExpectedToSend: body.length });
    const response = await fetch(url, { method: "POST", headers, body });
    return { status: response.status, headers: Object.fromEntries(response.headers), body: await response.text() };
  },
}));
