import {useTranslation} from 'react-i18next';

import {CountyList, type CountyListProps} from '../community/CountyList';
import {BottomSheet} from './BottomSheet';

interface CountyPickerSheetProps extends CountyListProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Choosing closes the sheet. */
export function CountyPickerSheet({
  isOpen,
  onClose,
  selectedCode,
  onSelect,
  onSelectAll,
}: CountyPickerSheetProps) {
  const {t} = useTranslation();

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      isScrollable={false}
      title={t('community.county.title')}>
      <CountyList
        selectedCode={selectedCode}
        onSelect={countyCode => {
          onClose();
          onSelect(countyCode);
        }}
        onSelectAll={
          onSelectAll &&
          (() => {
            onClose();
            onSelectAll();
          })
        }
      />
    </BottomSheet>
  );
}
