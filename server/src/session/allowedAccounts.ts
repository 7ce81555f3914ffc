export function isAllowed(allowedAccounts: string[], email: string): boolean {
  const address = email.toLowerCase();
  return allowedAccounts.some(
    (entry) => entry === '*' || entry === address || (entry.startsWith('@') && address.endsWith(entry)),
  );
}
