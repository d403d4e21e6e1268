import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {FindQuery} from '@/atoms/find';
import {useSettings} from '@/hooks/useSettings';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useToast} from '@/hooks/useToast';
import {useLanguage} from '@/i18n/useLanguage';
import {useServices} from '@/services';

import {
  createFormValues,
  readFindForm,
  readPastedText,
  type FindFormValues,
  type SearchFormat,
} from './findForm';
import {useRecentSearches} from './useRecentSearches';
import {useSearchOutcome} from './useSearchOutcome';

export type FindSearch = ReturnType<typeof useFindSearch>;

export function useFindSearch() {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const {clipboard} = useServices();
  const {showErrorToast} = useToast();
  const {inputFormat} = useSettings();
  const {addSearch} = useRecentSearches();
  const form = useForm<FindFormValues>({
    defaultValues: {format: inputFormat, north: '', east: '', parcelId: ''},
  });
  const [query, setQuery] = useState<FindQuery | null>(null);
  const outcome = useSearchOutcome(query);

  const foundQuery = outcome.status === 'found' ? outcome.query : null;
  useEffect(() => {
    if (foundQuery) {
      addSearch(foundQuery);
    }
  }, [foundQuery, addSearch]);

  function runSearch(nextQuery: FindQuery) {
    Keyboard.dismiss();
    form.reset(createFormValues(nextQuery, language));
    setQuery(nextQuery);
  }

  function submitForm() {
    const result = readFindForm(form.getValues());
    if ('query' in result) {
      runSearch(result.query);
      return;
    }
    result.errors.forEach(([name, message], index) =>
      form.setError(name, {message}, {shouldFocus: index === 0}),
    );
  }

  /** Leaves the result, or discards the message about the previous search. */
  function editQuery() {
    setQuery(null);
    form.clearErrors();
  }

  function selectFormat(format: SearchFormat) {
    editQuery();
    form.setValue('format', format);
  }

  async function pasteQuery() {
    const text = (await clipboard.getText()).trim();
    const pastedQuery = readPastedText(text);
    if (pastedQuery === 'table') {
      navigation.navigate('CoordinateList', {text});
    } else if (pastedQuery) {
      runSearch(pastedQuery);
    } else {
      showErrorToast(t('find.form.nothingToPaste'));
    }
  }

  return {
    form,
    outcome,
    runSearch,
    submitForm,
    editQuery,
    selectFormat,
    pasteQuery,
  };
}
