import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Search from 'lucide-react-native/icons/search';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ScreenFrame} from '@/components/ScreenFrame';
import {SegmentedControl} from '@/components/SegmentedControl';

import {SEARCH_FORMATS} from '../findForm';
import type {FindSearch} from '../useFindSearch';
import {CoordinateListSection} from './CoordinateListSection';
import {RecentSearchSection} from './RecentSearchSection';
import {SearchFields} from './SearchFields';
import {SearchNotice} from './SearchNotice';

export function SearchView({findSearch}: {findSearch: FindSearch}) {
  const {t} = useTranslation();
  const {
    form,
    outcome,
    runSearch,
    submitForm,
    editQuery,
    selectFormat,
    pasteQuery,
  } = findSearch;
  const format = useWatch({control: form.control, name: 'format'});

  return (
    <ScreenFrame
      title={t('find.title')}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            icon={ClipboardPaste}
            label={t('find.paste')}
            onPress={pasteQuery}
            className="px-4"
          />
          <Button
            icon={Search}
            label={t('find.form.submit')}
            isLoading={outcome.status === 'loading'}
            onPress={submitForm}
            className="flex-1"
          />
        </View>
      }>
      <SegmentedControl
        options={SEARCH_FORMATS.map(value => ({
          value,
          label: t(`find.formats.${value}`),
        }))}
        value={format}
        onChange={selectFormat}
      />
      <SearchFields
        form={form}
        format={format}
        onEdit={editQuery}
        onSubmit={submitForm}
      />
      <SearchNotice outcome={outcome} format={format} onSearch={runSearch} />
      <RecentSearchSection onSearch={runSearch} />
      <CoordinateListSection />
    </ScreenFrame>
  );
}
