import {
  convertToStereo70,
  formatArea,
  formatParcelId,
  LAND_USE_LABELS,
} from '@hotar/core';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {PublicParcel} from '@/hooks/publicParcel';
import {useLanguage} from '@/i18n/useLanguage';

import {AppText} from '../AppText';
import {ListRow} from '../ListRow';
import {ShapeThumbnail} from '../ShapeThumbnail';

interface ParcelSummaryProps {
  parcel: PublicParcel;
  onPress?: () => void;
  className?: string;
  children?: ReactNode;
}

/** A row with every public field of a parcel. */
export function ParcelSummary({
  parcel,
  children,
  ...rowProps
}: ParcelSummaryProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const points = useMemo(
    () => parcel.vertices.map(convertToStereo70),
    [parcel.vertices],
  );
  const details = [
    parcel.landUse && LAND_USE_LABELS[language][parcel.landUse],
    formatArea(parcel.areaM2, language),
  ];

  return (
    <ListRow
      {...rowProps}
      title={parcel.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<ShapeThumbnail points={points} />}>
      <AppText variant="secondary">
        {t('community.parcel.id', {parcelId: formatParcelId(parcel.id)})}
      </AppText>
      {children}
    </ListRow>
  );
}
