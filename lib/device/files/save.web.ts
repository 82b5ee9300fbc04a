/** A browser reads the address after the click, and never says when it has finished. */
const addressLifeMs = 60_000;

export async function saveFile(name: string, contentType: string, bytes: ArrayBuffer): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: contentType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), addressLifeMs);
}

/** Downloads are the user's own files, out of the app's reach. */
export async function forgetSavedFiles(): Promise<void> {}
