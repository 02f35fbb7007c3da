import { useDeferredValue, type ReactElement, type ReactNode, type Ref } from 'react';
import type { FlatList, ListRenderItem } from 'react-native';
import { selectStanding, type CollectionName } from '@/features/storage/slice';
import { useAppSelector } from '@/hooks/useStore';
import { Callout } from '../common/Callout';
import { CardList } from '../common/CardList';
import { ScrollBody } from '../common/ScrollBody';
import { Words } from '../common/Words';
import { ReadFaultCallout } from './ReadFaultCallout';

type Props<Item> = {
  name: CollectionName;
  records: Item[];
  renderItem: ListRenderItem<Item>;
  header?: ReactNode;
  empty: ReactElement;
  ref?: Ref<FlatList<Item>>;
};

/** A stored collection's records, under whatever the player should know about its storage. */
export function CollectionList<Item extends { id: string }>({
  name,
  records,
  header,
  empty,
  ...props
}: Props<Item>) {
  const { status, unsaved, unreadable } = useAppSelector((state) => selectStanding(state, name));
  // The tab opens first, and its rows follow.
  const isOpened = useDeferredValue(true, false);
  if (status !== 'open') {
    return (
      <ScrollBody>
        <ReadFaultCallout name={name} />
      </ScrollBody>
    );
  }
  const top = (header || unsaved || unreadable.length > 0) && (
    <>
      {unsaved && (
        <Callout
          tone="danger"
          message="Your latest changes are not saved yet. Keep the app open, and free some space if this stays."
        />
      )}
      {header}
      {unreadable.length > 0 && (
        <Words variant="caption" color="caution">
          Entries that could not be read: {unreadable.length}. They are kept on this device as they are.
        </Words>
      )}
    </>
  );
  return (
    <CardList
      {...props}
      data={isOpened ? records : []}
      ListHeaderComponent={top || null}
      ListEmptyComponent={records.length === 0 ? empty : null}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
    />
  );
}
