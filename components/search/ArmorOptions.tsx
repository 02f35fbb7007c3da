import { View } from 'react-native';
import { wilds } from '@/core/game/wilds';
import type { SearchQuery } from '@/core/sets/query';
import { rarityCaps } from '@/core/sets/queryHints';
import { queryEdited } from '@/features/search/slice';
import { useAppDispatch } from '@/hooks/useStore';
import { ChoiceRow } from '../common/ChoiceRow';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';
import { SectionHeading } from '../common/SectionHeading';
import { SwitchRow } from '../common/SwitchRow';
import { Words } from '../common/Words';
import { ExcludedPieces } from './ExcludedPieces';

const RARITY_CHOICES = [
  { value: null, label: 'Any' },
  ...rarityCaps(wilds).map((value) => ({ value, label: `Up to ${value}` })),
];

export function ArmorOptions({ query }: { query: SearchQuery }) {
  const dispatch = useAppDispatch();
  return (
    <Panel>
      <SectionHeading title="Armor" />
      <SwitchRow
        label="Transcended"
        detail="Upgraded defense and slots"
        on={query.transcended}
        onChange={(transcended) => dispatch(queryEdited({ transcended }))}
      />
      <ChoiceRow
        label="Highest rarity"
        choices={RARITY_CHOICES}
        value={query.maxRarity}
        onChange={(maxRarity) => dispatch(queryEdited({ maxRarity }))}
      />
      <View>
        <Words variant="strong">Excluded pieces</Words>
        {query.excludedPieceIds.length === 0 && (
          <Words variant="caption" color="inkMuted">
            None. Exclude a piece from a result&apos;s Details.
          </Words>
        )}
        <Row wrap gap="xs">
          <ExcludedPieces pieceIds={query.excludedPieceIds} />
        </Row>
      </View>
    </Panel>
  );
}
