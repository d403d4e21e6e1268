import {formatArea} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import {useDisclosure} from '@/hooks/useDisclosure';
import {useOverlaps} from '@/hooks/useOverlaps';
import {useLanguage} from '@/i18n/useLanguage';
import type {LocalItem} from '@/sync/item';

import {OverlapSheet} from './modals/OverlapSheet';
import {Notice} from './Notice';

export function OverlapNotice({item}: {item: LocalItem}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const overlaps = useOverlaps(item);
  const sheet = useDisclosure();

  const [largestOverlap] = overlaps;
  if (!largestOverlap) {
    return null;
  }
  const count = overlaps.length;
  return (
    <>
      <Notice
        tone="warning"
        title={t('community.overlap.title', {count})}
        message={t('community.overlap.message', {
          count,
          area: formatArea(largestOverlap.areaM2, language),
        })}
        action={{label: t('community.overlap.show'), onPress: sheet.open}}
      />
      <OverlapSheet
        item={item}
        overlaps={overlaps}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
