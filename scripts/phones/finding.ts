export type Finding = [claim: string, holds: boolean];

/** Names what was found, if anything was. */
export function noneOf(claim: string, found: string[]): Finding {
  return found.length === 0 ? [claim, true] : [`${claim}: found ${found.join(', ')}`, false];
}
