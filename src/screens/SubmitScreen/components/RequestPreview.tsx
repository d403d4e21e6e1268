import {createRequestLetter, normalizeCnp} from '@hotar/core';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {FactList} from '@/components/FactList';
import {Notice} from '@/components/Notice';
import {NumberedList} from '@/components/NumberedList';
import {useSession} from '@/hooks/useSession';
import type {Item} from '@/sync/item';

import type {ApplicantValues} from '../applicantForm';

interface RequestPreviewProps {
  item: Item;
  values: ApplicantValues;
  isPdf: boolean;
}

/** The letter as the town hall will read it, which is always in Romanian. */
export function RequestPreview({item, values, isPdf}: RequestPreviewProps) {
  const {t} = useTranslation();
  const {user} = useSession();
  const letter = createRequestLetter({
    item,
    applicant: {
      name: values.applicantName,
      cnp: isPdf ? null : normalizeCnp(values.cnp),
      phone: values.phone,
      email: user?.email ?? null,
      postalAddress: values.postalAddress,
    },
  });

  return (
    <>
      <Notice
        icon={Paperclip}
        message={t(
          isPdf
            ? 'delivery.submit.previewPdfHint'
            : 'delivery.submit.previewHint',
        )}
      />
      <AppText variant="strong">{letter.addresseeLines.join('\n')}</AppText>
      <View className="gap-1 py-1">
        <AppText variant="title" className="text-center">
          {letter.title}
        </AppText>
        <AppText variant="secondary" className="text-center">
          {letter.subtitle}
        </AppText>
      </View>
      <AppText className="text-gray-70">{letter.salutation}</AppText>
      <AppText className="text-gray-70">{letter.introduction}</AppText>
      <Card>
        <FactList facts={letter.facts} />
      </Card>
      <AppText className="text-gray-70">{letter.requestIntroduction}</AppText>
      <NumberedList entries={letter.requests} />
      {letter.closingParagraphs.map(paragraph => (
        <AppText key={paragraph} className="text-gray-70">
          {paragraph}
        </AppText>
      ))}
      <AppText variant="strong">{letter.signatureName}</AppText>
    </>
  );
}
