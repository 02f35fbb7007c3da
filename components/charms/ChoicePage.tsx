import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { matcherFor } from '@/core/textSearch';
import { palette, space } from '@/theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { ListCell } from '../common/ListCell';
import { bodyProps, ScrollBody } from '../common/ScrollBody';
import { SearchField } from '../common/SearchField';
import { StackScreen } from '../common/StackScreen';
import { Touchable } from '../common/Touchable';
import { Words } from '../common/Words';
import type { ListEntry } from './choiceLists';

type Props = {
  title: string;
  searchLabel: string;
  /** Why a name that the player typed may be missing. */
  noMatchDetail: string;
  listChoices: () => ListEntry[];
  chosenId?: string;
  onChoose: (id: string) => void;
  onBack: () => void;
};

export function ChoicePage({
  title,
  searchLabel,
  noMatchDetail,
  listChoices,
  chosenId,
  onChoose,
  onBack,
}: Props) {
  const [choices] = useState(listChoices);
  const [typed, setTyped] = useState('');
  const matches = matcherFor(typed);
  const shown = choices.filter((choice) => matches(choice.searchKey));
  return (
    <StackScreen
      title={title}
      onBack={onBack}
      toolbar={<SearchField label={searchLabel} value={typed} onChange={setTyped} />}
    >
      {shown.length === 0 ? (
        <ScrollBody>
          <EmptyState icon="search-outline" message="Nothing matches" detail={noMatchDetail} />
        </ScrollBody>
      ) : (
        <FlatList
          {...bodyProps}
          contentContainerStyle={styles.list}
          data={shown}
          CellRendererComponent={ListCell}
          initialNumToRender={15}
          windowSize={3}
          renderItem={({ item: { id, name, detail } }) => (
            <Touchable
              aria-label={`${name}, ${detail}`}
              onPress={() => onChoose(id)}
              style={[styles.row, id === chosenId && styles.chosen]}
            >
              <Words variant="strong">{name}</Words>
              <Words color="inkMuted">{detail}</Words>
            </Touchable>
          )}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: palette.paper },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md + 2,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  chosen: { backgroundColor: palette.accentTint },
});
