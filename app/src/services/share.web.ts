import { copyText } from './clipboard';

/** A browser keeps no copy of what was shared. */
export async function deleteSharedText(): Promise<void> {}

/** A browser reports a share sheet that the user closed as an error. */
const openShareSheet = (content: ShareData): Promise<void> =>
  navigator.share(content).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });

/** Opens the system's share sheet where the browser has one, and otherwise saves the file. */
export async function shareText(fileName: string, text: string): Promise<void> {
  const file = new File([text], fileName, { type: 'text/plain' });
  if (navigator.canShare?.({ files: [file] })) return openShareSheet({ files: [file] });
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Opens the system's share sheet where the browser has one, and otherwise copies the text. */
export const shareMessage = (text: string): Promise<void> =>
  navigator.canShare?.({ text }) ? openShareSheet({ text }) : copyText(text);
