import {getCountyName} from '@hotar/core';
import Landmark from 'lucide-react-native/icons/landmark';
import Users from 'lucide-react-native/icons/users';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Checkbox} from '@/components/Checkbox';
import {EditorFrame} from '@/components/community/EditorFrame';
import {IconTile} from '@/components/community/IconTile';
import {FormTextField} from '@/components/FormTextField';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import type {ScreenProps} from '@/navigation/routeParams';

import {useTownHallForm} from './useTownHallForm';

export function TownHallEditorScreen({route}: ScreenProps<'TownHallEditor'>) {
  const {t} = useTranslation();
  const {townHall} = route.params;
  const {control, editor} = useTownHallForm(townHall);

  return (
    <EditorFrame
      editor={editor}
      title={t('community.moderation.townHalls.title')}>
      <ListRow
        leading={<IconTile icon={Landmark} />}
        title={townHall.cityName}
        subtitle={`${getCountyName(townHall.countyCode)} · SIRUTA ${townHall.siruta}`}
        className="py-0"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('community.moderation.townHalls.email')}
        hint={t('community.moderation.townHalls.confirmHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="isConfirmed"
        render={({field}) => (
          <Checkbox
            label={t('community.moderation.townHalls.confirm')}
            isChecked={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {townHall.waitingUserCount > 0 && (
        <Notice
          icon={Users}
          title={t('community.moderation.townHalls.waiting', {
            count: townHall.waitingUserCount,
          })}
          message={t('community.moderation.townHalls.waitingHint')}
        />
      )}
    </EditorFrame>
  );
}
