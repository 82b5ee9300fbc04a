/** A chosen file, copied to the app's own storage so that a draft can name it after a restart. */
export interface PickedFile {
  id: string;
  name: string;
  type: string;
  bytes: number;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  fields: [name: string, value: string][];
  fileField: string;
  files: PickedFile[];
  /** From 0 to 1. */
  onProgress: (sent: number) => void;
}
