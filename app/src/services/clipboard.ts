import { setStringAsync } from 'expo-clipboard';
import { toastFailure, toastSuccess } from './toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toastSuccess('Copied');
  else toastFailure('The clipboard refused the text');
}
