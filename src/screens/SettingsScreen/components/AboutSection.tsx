import BookOpen from 'lucide-react-native/icons/book-open';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {useStackNavigation} from '@/hooks/useStackNavigation';

export function AboutSection() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Section title={t('account.settings.about')}>
      <ListRow
        icon={CircleQuestionMark}
        title={t('account.about.howItWorks.title')}
        onPress={() => navigation.navigate('HowItWorks')}
      />
      <ListRow
        icon={Lock}
        title={t('account.about.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={BookOpen}
        title={t('account.about.credits.title')}
        onPress={() => navigation.navigate('DataCredits')}
      />
    </Section>
  );
}
