export { SignedInApp } from './SignedInApp';

/** A native build holds the whole app, so there is nothing to load. */
export function useSignedInAppLoadedAhead(): void {}
