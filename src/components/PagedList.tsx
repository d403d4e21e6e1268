import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {useIsOnline} from '@/hooks/useIsOnline';
import type {PagedResult} from '@/hooks/usePagedQuery';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import {Divider} from './Divider';
import {ErrorState} from './ErrorState';
import {ListSkeleton} from './ListSkeleton';
import {Notice} from './Notice';
import {VirtualList} from './VirtualList';

const CONTENT_STYLE = {paddingHorizontal: 20, paddingBottom: 16};
const KEEP_SCROLL_OFFSET = {disabled: true};

interface PagedListProps<Row> {
  list: PagedResult<Row>;
  renderRow: (row: Row) => ReactElement;
  emptyState: ReactElement;
}

/** A server list with its loading, error, empty and outdated states. */
export function PagedList<Row>({
  list,
  renderRow,
  emptyState,
}: PagedListProps<Row>) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const {rows, reasonCode} = list;

  const refresh = async () => {
    setIsRefreshing(true);
    await list.refresh();
    setIsRefreshing(false);
  };

  if (!rows?.length) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-5">
        {reasonCode ? (
          <ErrorState reasonCode={reasonCode} onRetry={list.retry} />
        ) : rows ? (
          emptyState
        ) : (
          <ListSkeleton />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      {reasonCode && (
        <Notice
          tone="warning"
          icon={isOnline ? undefined : CloudOff}
          title={
            isOnline
              ? translateReasonCode(t, reasonCode)
              : t('common.offlineTitle')
          }
          message={t('community.outdatedList')}
          action={
            isOnline
              ? {label: t('common.retry'), onPress: list.retry}
              : undefined
          }
          className="mx-5 mb-1"
        />
      )}
      <View className="flex-1">
        <VirtualList
          data={rows}
          keyExtractor={list.getKey}
          renderItem={({item}) => renderRow(item)}
          ItemSeparatorComponent={Divider}
          ListFooterComponent={
            list.isLoadingMore ? <ListSkeleton rowCount={1} /> : null
          }
          onEndReached={list.loadMore}
          refreshing={isRefreshing}
          onRefresh={() => void refresh()}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          contentContainerStyle={CONTENT_STYLE}
        />
      </View>
    </>
  );
}
