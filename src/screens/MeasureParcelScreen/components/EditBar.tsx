import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {useAnnouncement} from '@/hooks/useAnnouncement';

interface EditBarProps {
  title: string;
  hint: string;
  action?: {label: string; onPress: () => void};
  onClose: () => void;
}

/** Names the selected vertex or the pending insertion, and ends it. */
export function EditBar({title, hint, action, onClose}: EditBarProps) {
  const {t} = useTranslation();
  useAnnouncement(title);

  return (
    <View className="flex-row items-center rounded-xl bg-gray-10 py-1 pl-3.5">
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{hint}</AppText>
      </View>
      {action && <Button variant="text" className="px-2" {...action} />}
      <IconButton
        icon={X}
        accessibilityLabel={t('measure.vertex.deselect')}
        onPress={onClose}
      />
    </View>
  );
}
