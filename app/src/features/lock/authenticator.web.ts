const NAME = 'Heroku Management';
const IP_ADDRESS = /^\[|^[\d.]+$/;

/** Where WebAuthn's authenticator data says that a face, fingerprint or PIN was checked. */
const FLAGS_OFFSET = 32;
const USER_VERIFIED_FLAG = 0b100;

const randomBytes = (): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(32));

let openPrompt: AbortController | undefined;

/** A browser refuses a second prompt while one is pending, so each new one aborts the last. */
function replacePrompt(): AbortSignal {
  openPrompt?.abort();
  openPrompt = new AbortController();
  return openPrompt.signal;
}

export async function findLockObstacle(): Promise<string | undefined> {
  if (IP_ADDRESS.test(location.hostname))
    return 'Open the app by a host name, not an IP address, to use the lock.';
  const hasAuthenticator = await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable();
  return hasAuthenticator ? undefined : 'This browser cannot ask for a face, fingerprint or passcode.';
}

export async function enrolUser(): Promise<{ credentialId?: string } | undefined> {
  const credential = await navigator.credentials
    .create({
      signal: replacePrompt(),
      publicKey: {
        challenge: randomBytes(),
        rp: { name: NAME },
        // Passkeys are synced, so with a fixed id each device would overwrite the credential of the others.
        user: { id: randomBytes(), name: 'App lock', displayName: `${NAME} app lock` },
        // These are ES256 and RS256.
        pubKeyCredParams: [-7, -257].map((alg) => ({ type: 'public-key', alg })),
        authenticatorSelection: {
          authenticatorAttachment: 'platform',
          residentKey: 'discouraged',
          userVerification: 'required',
        },
      },
    })
    .catch(() => null);
  return credential ? { credentialId: credential.id } : undefined;
}

/** No server takes part, so the browser's word is trusted, as the native app trusts the system's. */
export async function verifyUser(credentialId = ''): Promise<boolean> {
  try {
    const base64 = credentialId.replaceAll('-', '+').replaceAll('_', '/');
    const id = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const { response, authenticatorAttachment } = (await navigator.credentials.get({
      signal: replacePrompt(),
      publicKey: {
        challenge: randomBytes(),
        allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
        userVerification: 'required',
      },
    })) as PublicKeyCredential & { response: AuthenticatorAssertionResponse };
    const flags = new DataView(response.authenticatorData).getUint8(FLAGS_OFFSET);
    return authenticatorAttachment !== 'cross-platform' && (flags & USER_VERIFIED_FLAG) !== 0;
  } catch {
    return false;
  }
}
