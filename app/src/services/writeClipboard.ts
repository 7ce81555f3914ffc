import { setStringAsync } from 'expo-clipboard';

export async function writeClipboard(text: string | Promise<string>): Promise<void> {
  if (!(await setStringAsync(await text))) throw new Error('The clipboard refused the text');
}
