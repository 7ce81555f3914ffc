import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const folder = (): Directory => new Directory(Paths.cache, 'shared');

/** The receiving app may read a file after the sheet has closed, so it stays until this is called. */
export async function deleteSharedText(): Promise<void> {
  if (folder().exists) folder().delete();
}

/** Shares a file, because Android fails on an intent that carries as much text as a full log buffer. */
export async function shareText(fileName: string, text: string): Promise<void> {
  await deleteSharedText();
  folder().create();
  const file = new File(folder(), fileName);
  await file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
}

/** Shares a short text as a message, such as one for a chat. */
export async function shareMessage(message: string): Promise<void> {
  await Share.share({ message });
}
