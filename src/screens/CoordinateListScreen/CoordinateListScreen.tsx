import {useCoordinateLists} from '@/hooks/useCoordinateLists';
import {useLocationWatch} from '@/hooks/useLocationWatch';
import type {ScreenProps} from '@/navigation/routeParams';

import {ImportView} from './components/ImportView';
import {StoredListView} from './components/StoredListView';

export function CoordinateListScreen({
  navigation,
  route,
}: ScreenProps<'CoordinateList'>) {
  const {listId, text = ''} = route.params ?? {};
  const {lists} = useCoordinateLists();
  useLocationWatch();

  return listId ? (
    <StoredListView list={lists.find(({id}) => id === listId)} />
  ) : (
    <ImportView
      initialText={text}
      onSaved={savedId =>
        navigation.setParams({listId: savedId, text: undefined})
      }
    />
  );
}
