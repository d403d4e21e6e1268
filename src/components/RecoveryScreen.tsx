import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** Replaces the whole app after a crash, so it cannot depend on the navigator. */
export function RecoveryScreen({onRestart}: {onRestart: () => void}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="alert"
      className="flex-1 bg-white"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <StatusBar barStyle="dark-content" />
      <ScrollView contentContainerClassName="grow px-5">
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('device.recovery.title')}
          message={t('device.recovery.message')}
        />
      </ScrollView>
      <View className="px-5 py-3">
        <Button label={t('device.recovery.restart')} onPress={onRestart} />
      </View>
    </View>
  );
}
