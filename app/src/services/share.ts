import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

let lastShared: File | undefined;

/** Shares a file, because Android fails on an intent that carries as much text as a full log buffer. */
export async function shareText(fileName: string, text: string): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it goes at the next share.
  if (lastShared?.exists) lastShared.delete();
  lastShared = new File(Paths.cache, fileName);
  await lastShared.write(text);
  await shareAsync(lastShared.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
}
