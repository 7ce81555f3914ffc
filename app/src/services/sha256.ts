import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** In lower-case hex. */
export const sha256 = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
