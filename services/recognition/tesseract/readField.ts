// Tesseract is often sure and wrong, as when it reads 氷 as 水. So a field is read in several ways, which must agree.
import type { PanelText } from '@/core/scan/findPanels';
import { charmsIn, levelIn, rarityIn, skillsIn } from '@/core/scan/interpret';
import {
  CARDS,
  CHARM_LEVEL,
  CHARM_NAME,
  RARITY,
  SKILLS_HEADING,
  SLOTS_LABEL,
  type Place,
} from '@/core/scan/layout';
import { fold, ONE_DOT_APART, UNREADABLE } from '@/core/scan/names';
import { withoutTier, type Vocabulary } from '@/core/scan/vocabulary';
import { PLAIN_LOOK, type Look } from './readCutout';

/** A label has only its place, and is read once. */
type Field = {
  place: Place;
  textIn?: (rough: PanelText) => string;
  /** Falsy for a text that says nothing definite. */
  meaningOf?: (folded: string, vocabulary: Vocabulary) => unknown;
};

/** The wide one comes early because it shows the dot on 氷. */
const LOOKS: Look[] = [
  { height: 24, stretch: 1, gamma: 1.3 },
  { height: 32, stretch: 1.25, gamma: 1 },
  PLAIN_LOOK,
  { height: 28, stretch: 1.1, gamma: 0.8 },
  { height: 20, stretch: 1.1, gamma: 1 },
];

const onlyOf = <Item>(items: Item[]): Item | undefined => (items.length === 1 ? items[0] : undefined);

export const FIELDS: Field[] = [
  ...[CHARM_LEVEL, SLOTS_LABEL, SKILLS_HEADING].map((place) => ({ place })),
  {
    place: CHARM_NAME,
    textIn: ({ name }) => name,
    meaningOf: (text, vocabulary) =>
      onlyOf([...new Set(charmsIn(text, vocabulary).map(({ name }) => withoutTier(name)))]),
  },
  { place: RARITY, textIn: ({ rarity }) => rarity, meaningOf: rarityIn },
  ...CARDS.flatMap(({ name, level }, at): Field[] => [
    {
      place: name,
      textIn: ({ cards }) => cards[at].name,
      meaningOf: (text, vocabulary) => onlyOf(skillsIn(text, vocabulary)),
    },
    { place: level, textIn: ({ cards }) => cards[at].level, meaningOf: levelIn },
  ]),
];

/** The Japanese model lacks 嚇 and 渾. No other name has the character beside either. */
const restoreKanji = (text: string): string => text.replace(/^威 ?./, '威嚇').replace(/^. ?身/, '渾身');

/** Two readings that agree are enough, and the rough pass's can be one, but water and ice get every look. */
export async function readField(
  { textIn, meaningOf }: Field,
  rough: PanelText,
  vocabulary: Vocabulary,
  read: (look: Look) => Promise<string>,
): Promise<string> {
  if (!textIn || !meaningOf) return read(PLAIN_LOOK);
  const roughMeaning = meaningOf(textIn(rough), vocabulary);
  let vague = '';
  let definite: { text: string; meaning: unknown } | undefined;
  for (const look of LOOKS) {
    const text = restoreKanji(await read(look));
    const meaning = meaningOf(fold(text), vocabulary);
    if (meaning && definite && meaning !== definite.meaning) return UNREADABLE;
    const isConfirmed = meaning && (definite || meaning === roughMeaning);
    if (meaning) definite ??= { text, meaning };
    if (isConfirmed && !ONE_DOT_APART.test(fold(text))) break;
    vague ||= text;
  }
  return definite?.text ?? vague;
}
