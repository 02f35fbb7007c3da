import { ChoiceChip } from '../common/ChoiceChip';
import { Words } from '../common/Words';

type Props = { rarity: number; chosen: boolean; onPress: () => void; role?: 'radio' | 'checkbox' };

export function RarityChip({ rarity, ...props }: Props) {
  return (
    <ChoiceChip {...props} label={`Rarity ${rarity}`}>
      <Words variant="strong" color={props.chosen ? 'accent' : 'ink'}>
        {rarity}
      </Words>
    </ChoiceChip>
  );
}
