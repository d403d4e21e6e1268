import {ResultView} from './components/ResultView';
import {SearchView} from './components/SearchView';
import {useFindSearch} from './useFindSearch';

export function FindScreen() {
  const findSearch = useFindSearch();
  const {outcome, editQuery, runSearch} = findSearch;

  return outcome.status === 'found' ? (
    <ResultView result={outcome} onEdit={editQuery} onSearch={runSearch} />
  ) : (
    <SearchView findSearch={findSearch} />
  );
}
