import {ResultView} from './components/ResultView';
import {SearchView} from './components/SearchView';
import {useFindSearch} from './useFindSearch';

export function FindScreen() {
  const findSearch = useFindSearch();
  const {outcome, edit, search} = findSearch;

  return outcome.status === 'found' ? (
    <ResultView result={outcome} onEdit={edit} onSearch={search} />
  ) : (
    <SearchView findSearch={findSearch} />
  );
}
