// Format 1 of each record. A list is packed into one string, which is smaller and far quicker to check.
import { z } from 'zod';
import type { RegisteredCharm } from '@/core/charms/records';
import type { Wish } from '@/core/charms/wishes';
import type { CharmTraits, SkillLevel } from '@/core/game/types';
import { moment } from '@/core/moment';
import { remembering } from '@/core/remembering';
import type { SavedSet } from '@/core/sets/savedSet';
import { listLayout } from './storedValue';

/** "attack-boost:2 guard:1" */
const skillList = z.string().regex(/^(?:[^ :]+:[1-9]\d?(?: (?!$)|$))*$/);
/** One digit for each slot: "21". */
const slotList = z.string().regex(/^[1-3]{0,3}$/);
const openSlotList = z.string().regex(/^[1-3]{0,30}$/);

const unpackIds = (text: string): string[] => (text ? text.split(' ') : []);
const packIds = (ids: string[]): string => ids.join(' ');
const unpackSlots = remembering((text) => text.split('').map(Number));
const packSlots = (slots: number[]): string => slots.join('');
const packSkills = (skills: SkillLevel[]) =>
  packIds(skills.map(({ skillId, level }) => `${skillId}:${level}`));
const unpackSkill = remembering((text): SkillLevel => {
  const [skillId, level] = text.split(':');
  return { skillId, level: Number(level) };
});
const unpackSkills = (text: string) => unpackIds(text).map(unpackSkill);

const traitsSchema = z.object({
  id: z.string(),
  rarity: z.number(),
  skills: skillList,
  slots: slotList,
  weaponSlots: slotList,
});
const ownedCharmSchema = traitsSchema.extend({ forgedId: z.string().optional() });

const unpackTraits = <Stored extends z.infer<typeof traitsSchema>>(stored: Stored) => ({
  ...stored,
  skills: unpackSkills(stored.skills),
  slots: unpackSlots(stored.slots),
  weaponSlots: unpackSlots(stored.weaponSlots),
});

const packTraits = <Item extends CharmTraits>(item: Item) => ({
  ...item,
  skills: packSkills(item.skills),
  slots: packSlots(item.slots),
  weaponSlots: packSlots(item.weaponSlots),
});

export const charmsLayout = listLayout(
  ownedCharmSchema.extend({
    source: z.enum(['scan', 'manual']),
    createdAt: moment,
    editedAt: moment.optional(),
  }),
  (stored): RegisteredCharm => unpackTraits(stored),
  (charm) => packTraits(charm),
);

export const wishlistLayout = listLayout(
  traitsSchema.extend({
    freePositions: z.int().min(0).max(3),
    fromSetName: z.string().nullable(),
    createdAt: moment,
    obtainedAt: moment.nullable(),
  }),
  (stored): Wish => unpackTraits(stored),
  (wish) => packTraits(wish),
);

export const savedSetsLayout = listLayout(
  z.object({
    id: z.string(),
    name: z.string().min(1),
    createdAt: moment,
    pieceIds: z.string().regex(/^[^ ]+(?: [^ ]+){4}$/),
    charm: ownedCharmSchema.nullable(),
    decorationIds: z.string(),
    defense: z.number(),
    openSlots: openSlotList,
    openWeaponSlots: openSlotList,
    query: z.object({
      skills: skillList,
      weaponMode: z.enum(['fixed', 'custom']),
      weaponSlots: slotList,
      customWeaponOptionIds: z.string(),
      weaponTypeId: z.string().nullable(),
      transcended: z.boolean(),
      maxRarity: z.number().nullable(),
    }),
  }),
  (stored): SavedSet => ({
    ...stored,
    pieceIds: unpackIds(stored.pieceIds),
    charm: stored.charm && unpackTraits(stored.charm),
    decorationIds: unpackIds(stored.decorationIds),
    openSlots: unpackSlots(stored.openSlots),
    openWeaponSlots: unpackSlots(stored.openWeaponSlots),
    query: {
      ...stored.query,
      skills: unpackSkills(stored.query.skills),
      weaponSlots: unpackSlots(stored.query.weaponSlots),
      customWeaponOptionIds: unpackIds(stored.query.customWeaponOptionIds),
      excludedPieceIds: [],
    },
  }),
  ({ query: { excludedPieceIds: _, ...query }, ...set }) => ({
    ...set,
    pieceIds: packIds(set.pieceIds),
    charm: set.charm && packTraits(set.charm),
    decorationIds: packIds(set.decorationIds),
    openSlots: packSlots(set.openSlots),
    openWeaponSlots: packSlots(set.openWeaponSlots),
    query: {
      ...query,
      skills: packSkills(query.skills),
      weaponSlots: packSlots(query.weaponSlots),
      customWeaponOptionIds: packIds(query.customWeaponOptionIds),
    },
  }),
);
