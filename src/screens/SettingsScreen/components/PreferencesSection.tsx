import {LANGUAGES, type Language} from '@hotar/core';
import Bug from 'lucide-react-native/icons/bug';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';

import {INPUT_FORMATS, type Settings} from '@/atoms/settings';
import {Section} from '@/components/Section';
import {SwitchRow} from '@/components/SwitchRow';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useSettings} from '@/hooks/useSettings';

import {ChoiceRow} from './ChoiceRow';

const PHONE_LANGUAGE = 'phone';

/** Each in its own language, for a user who cannot read the current one. */
const LANGUAGE_NAMES: Record<Language, string> = {ro: 'Română', en: 'English'};

export function PreferencesSection() {
  const {t} = useTranslation();
  const settings = useSettings();
  const runGuardedAction = useGuardedAction();
  const saveSettings = (changes: Partial<Settings>) =>
    runGuardedAction(() => settings.update(changes));

  return (
    <Section title={t('account.settings.preferences')}>
      <ChoiceRow
        icon={Grid3x3}
        title={t('account.settings.inputFormat')}
        value={settings.inputFormat}
        options={INPUT_FORMATS.map(value => ({
          value,
          label: t(`account.settings.inputFormats.${value}`),
          description: t(`account.settings.inputFormatHints.${value}`),
        }))}
        onChange={inputFormat => saveSettings({inputFormat})}
      />
      <ChoiceRow<Language | typeof PHONE_LANGUAGE>
        icon={Languages}
        title={t('account.settings.language')}
        value={settings.language ?? PHONE_LANGUAGE}
        options={[
          {value: PHONE_LANGUAGE, label: t('account.settings.phoneLanguage')},
          ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
        ]}
        onChange={value =>
          saveSettings({language: value === PHONE_LANGUAGE ? null : value})
        }
      />
      <SwitchRow
        icon={Bug}
        title={t('account.settings.crashReports')}
        subtitle={t('account.settings.crashReportsHint')}
        isOn={settings.isCrashReportingEnabled}
        onChange={isCrashReportingEnabled =>
          saveSettings({isCrashReportingEnabled})
        }
      />
    </Section>
  );
}
