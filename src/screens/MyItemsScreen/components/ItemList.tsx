import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Divider} from '@/components/Divider';
import {EmptyState} from '@/components/EmptyState';
import {VirtualList} from '@/components/VirtualList';
import type {Draft} from '@/sync/draft';

import type {ItemListEntry} from '../useItemList';
import {DiscardDraftSheet} from './DiscardDraftSheet';
import {DraftRow} from './DraftRow';
import {ItemRow} from './ItemRow';
import {SyncNotice} from './SyncNotice';

const CONTENT_STYLE = {paddingHorizontal: 20, paddingBottom: 12};

/** By default the list holds its rows still, which would hide a new first row. */
const SCROLL_ANCHORING = {disabled: true};

function getEntryKey(entry: ItemListEntry): string {
  return entry.type === 'draft' ? `draft/${entry.draft.id}` : entry.item.id;
}

interface ItemListProps {
  entries: readonly ItemListEntry[];
  onClearFilter: () => void;
}

export function ItemList({entries, onClearFilter}: ItemListProps) {
  const {t} = useTranslation();
  const [draftToDiscard, setDraftToDiscard] = useState<Draft | null>(null);

  return (
    <>
      <VirtualList
        data={entries}
        keyExtractor={getEntryKey}
        getItemType={entry => entry.type}
        renderItem={({item: entry}) =>
          entry.type === 'draft' ? (
            <DraftRow draft={entry.draft} onDiscard={setDraftToDiscard} />
          ) : (
            <ItemRow
              item={entry.item}
              submissionStatus={entry.submissionStatus}
              hasFailedMail={entry.hasFailedMail}
            />
          )
        }
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View className="pt-1.5">
            <SyncNotice />
          </View>
        }
        ListEmptyComponent={
          <View className="pt-4">
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('items.list.noMatches')}
              action={{
                label: t('items.list.clearFilter'),
                onPress: onClearFilter,
              }}
            />
          </View>
        }
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {draftToDiscard && (
        <DiscardDraftSheet
          draft={draftToDiscard}
          onClose={() => setDraftToDiscard(null)}
        />
      )}
    </>
  );
}
