const INVITE_LINK = /(?:^|\/)invite\/([a-z0-9]{8})(?:$|[/?#])/i;
const INVITE_PARAMETER = /(?:^|&)invite=([a-z0-9]{8})(?:$|&)/i;

/** Returns the code of https://host/invite/CODE or rozkaam://invite/CODE, or null. */
export function parseInviteLink(url: string): string | null {
  return INVITE_LINK.exec(url)?.[1]?.toUpperCase() ?? null;
}

/** Returns the code of a Play Store install referrer that holds invite=CODE, or null. */
export function parseInstallReferrer(referrer: string): string | null {
  return INVITE_PARAMETER.exec(referrer)?.[1]?.toUpperCase() ?? null;
}
