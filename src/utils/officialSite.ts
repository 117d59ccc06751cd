// The host must end at a slash, a query, a fragment or the end. That excludes credentials, ports
// and backslashes, on which URL parsers disagree.
const OFFICIAL_URL = /^https:\/\/((?:[a-z0-9-]+\.)+(?:gov|nic)\.in)(?:[/?#]|$)/i;

/** Returns the host of an https URL under .gov.in or .nic.in, and null for any other `url`. */
export function getOfficialHost(url: string): string | null {
  return OFFICIAL_URL.exec(url)?.[1]?.toLowerCase() ?? null;
}
