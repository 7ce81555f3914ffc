import { toastFailure, toastSuccess } from './toast';
import { writeClipboard } from './writeClipboard';

/** Copies, and says whether that worked. Safari allows it only during a tap, so await nothing before this. */
export async function copyText(text: string | Promise<string>): Promise<void> {
  try {
    await writeClipboard(text);
    toastSuccess('Copied');
  } catch {
    // If the text itself could not be read, that failure is the caller's to explain.
    await text;
    toastFailure('Not copied. The clipboard refused the text.');
  }
}
