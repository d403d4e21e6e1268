import {getCountyName} from '@hotar/core';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {EXPERT_ICONS} from '@/components/community/expertIcons';
import {IconTile} from '@/components/community/IconTile';
import {Divider} from '@/components/Divider';
import {ListRow} from '@/components/ListRow';
import {ScreenFrame} from '@/components/ScreenFrame';
import type {ScreenProps} from '@/navigation/routeParams';

import {useExpertContact} from './useExpertContact';

export function ExpertDetailScreen({route}: ScreenProps<'ExpertDetail'>) {
  const {t} = useTranslation();
  const {expert} = route.params;
  const {startCall, composeEmail} = useExpertContact(expert);

  return (
    <ScreenFrame
      title={t(`community.experts.types.${expert.type}`)}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            icon={Mail}
            label={t('community.experts.email')}
            onPress={composeEmail}
            className="flex-1"
          />
          <Button
            icon={Phone}
            label={t('community.experts.call')}
            onPress={startCall}
            className="flex-1"
          />
        </View>
      }>
      <View className="items-center gap-3 pt-2">
        <IconTile icon={EXPERT_ICONS[expert.type]} size={80} />
        <AppText variant="title" role="heading" className="text-center">
          {expert.name}
        </AppText>
        <AppText variant="secondary" className="text-center">
          {t(`community.experts.services.${expert.type}`)}
        </AppText>
      </View>
      <Card className="py-1">
        <ListRow
          icon={Phone}
          title={expert.phone}
          subtitle={t('community.experts.phone')}
        />
        <Divider />
        <ListRow
          icon={Mail}
          title={expert.email}
          subtitle={t('community.experts.email')}
        />
        <Divider />
        <ListRow
          icon={MapPin}
          title={getCountyName(expert.countyCode)}
          subtitle={t('community.county.label')}
        />
      </Card>
    </ScreenFrame>
  );
}
