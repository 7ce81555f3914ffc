import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** Gives the hash in lower-case hexadecimal. */
export const sha256 = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
