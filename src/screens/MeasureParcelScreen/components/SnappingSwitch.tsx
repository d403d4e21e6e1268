import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isSnappingEnabledAtom} from '@/atoms/measure';
import {SwitchRow} from '@/components/SwitchRow';

export function SnappingSwitch() {
  const {t} = useTranslation();
  const [isEnabled, setIsEnabled] = useAtom(isSnappingEnabledAtom);

  return (
    <SwitchRow
      title={t('measure.list.snapping')}
      subtitle={t('measure.list.snappingHint')}
      isOn={isEnabled}
      onChange={setIsEnabled}
    />
  );
}
