import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useAnnouncement} from '@/hooks/useAnnouncement';

interface WalkControlsProps {
  isPaused: boolean;
  onPause: () => void;
  onResume: () => void;
  onFinish: () => void;
}

export function WalkControls({
  isPaused,
  onPause,
  onResume,
  onFinish,
}: WalkControlsProps) {
  const {t} = useTranslation();
  const message = t(isPaused ? 'measure.walk.paused' : 'measure.walk.walking');
  useAnnouncement(message);

  return (
    <>
      <Notice
        tone={isPaused ? 'neutral' : 'info'}
        icon={isPaused ? Pause : Footprints}
        message={message}
      />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="secondary"
          icon={isPaused ? Play : Pause}
          label={t(isPaused ? 'measure.walk.resume' : 'measure.walk.pause')}
          onPress={isPaused ? onResume : onPause}
        />
        <Button
          className="flex-1"
          icon={Flag}
          label={t('measure.walk.finish')}
          onPress={onFinish}
        />
      </View>
    </>
  );
}
