/** Spaces, line breaks, and the invisible marks that chat and mail programs add. */
const SPACING = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const WRAPPING = /^["'`<‘’“”„«»]{1,8}|["'`>‘’“”«»,;]{1,8}$/g;

/** For a value that holds no space and is never quoted: an email, a key, a code or an address. */
export const unwrapped = (text: string): string => text.replace(SPACING, '').replace(WRAPPING, '');
