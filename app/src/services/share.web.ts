/** A browser keeps no copy. */
export async function deleteSharedText(): Promise<void> {}

/** Opens the system's share sheet where the browser has one, and else saves the file. */
export async function shareText(fileName: string, text: string): Promise<void> {
  const files = [new File([text], fileName, { type: 'text/plain' })] as const;
  if (navigator.canShare?.({ files: [...files] })) {
    return navigator.share({ files: [...files] }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  const href = URL.createObjectURL(files[0]);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}
