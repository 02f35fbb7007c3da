import { charmKey, isSameCharm, specOf } from '../charms/traits';
import type { Game } from '../game/indexGame';
import { skillLabel } from '../game/skills';
import { highToLow } from '../game/slots';
import type { SkillLevel } from '../game/types';
import type { ArmorSet, OwnedCharm } from './armorSet';
import type { SearchQuery } from './query';

export const MAX_SET_NAME_LENGTH = 40;

/** Its `charm` is a snapshot, which later edits and deletions leave alone. */
export type SavedSet = ArmorSet & { id: string; name: string; query: SearchQuery; createdAt: number };

/** What a saved set keeps of a search. Exclusions say nothing about the set, and can be ten times its size. */
export function snapshotOf(set: ArmorSet, query: SearchQuery): ArmorSet & { query: SearchQuery } {
  const { pieceIds, charm, decorationIds, defense, openSlots, openWeaponSlots } = set;
  return {
    pieceIds,
    charm: charm && { id: charm.id, ...specOf(charm) },
    decorationIds,
    defense,
    openSlots,
    openWeaponSlots,
    query: { ...query, excludedPieceIds: [] },
  };
}

function gearKey(set: ArmorSet, query: SearchQuery): string {
  const weapon =
    query.weaponMode === 'fixed'
      ? highToLow(query.weaponSlots)
      : [query.weaponTypeId, ...[...query.customWeaponOptionIds].sort()];
  const charm = set.charm && charmKey(set.charm);
  return [set.pieceIds, charm, [...set.decorationIds].sort(), weapon, query.transcended].join('/');
}

/** Whether a saved set has the same gear, whichever skills were asked for to find it. */
export const hasSameGear = (saved: SavedSet, set: ArmorSet, query: SearchQuery): boolean =>
  saved.pieceIds.every((id, part) => id === set.pieceIds[part]) &&
  gearKey(saved, saved.query) === gearKey(set, query);

function nameWithin(length: number, labels: string[]): string {
  for (let shown = labels.length; shown > 0; shown--) {
    const others = shown < labels.length ? ` +${labels.length - shown}` : '';
    const name = labels.slice(0, shown).join(', ') + others;
    if (name.length <= length) return name;
  }
  return (labels[0] ?? 'Set').slice(0, length).trim();
}

/** As many skills as fit, such as "Agitator 5, Burst 3 +4", numbered if that name is taken. */
export function nameFromSkills(game: Game, skills: SkillLevel[], takenNames: string[] = []): string {
  const labels = skills.map((skill) => skillLabel(game, skill));
  const taken = new Set(takenNames);
  for (let copy = 1; ; copy++) {
    const suffix = copy > 1 ? ` (${copy})` : '';
    const name = nameWithin(MAX_SET_NAME_LENGTH - suffix.length, labels) + suffix;
    if (!taken.has(name)) return name;
  }
}

const SPACES_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f\u200b]+/g;
const INVISIBLE = /[\s\u00ad\u200c-\u200f\u202a-\u202e\u2060-\u2069\u3164\ufe0f]/g;

export const tidySetName = (typed: string): string =>
  typed.normalize('NFC').replace(SPACES_AND_CONTROLS, ' ').trim();

/** Why a set cannot have this name, or null. */
export function setNameProblem(typed: string): string | null {
  const name = tidySetName(typed);
  if (name.replace(INVISIBLE, '') === '') return 'Give the set a name.';
  const excess = [...name].length - MAX_SET_NAME_LENGTH;
  return excess > 0 ? `A name has at most ${MAX_SET_NAME_LENGTH} characters. Remove ${excess}.` : null;
}

type CharmStanding = 'registered' | 'edited' | 'deleted';

/** What became of a set's charm. An identical charm, such as one registered again, serves as well. */
export function charmStanding(snapshot: OwnedCharm, charms: readonly OwnedCharm[]): CharmStanding {
  if (charms.some((charm) => isSameCharm(charm, snapshot))) return 'registered';
  return charms.some((charm) => charm.id === snapshot.id) ? 'edited' : 'deleted';
}
