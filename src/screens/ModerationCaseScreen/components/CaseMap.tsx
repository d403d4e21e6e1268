import type {LatLonBounds} from '@hotar/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ParcelShape} from '@/components/map/ParcelShape';
import {PublicParcelLayer} from '@/components/map/PublicParcelLayer';
import {StaticMap} from '@/components/map/StaticMap';
import type {PublicParcel} from '@/hooks/publicParcel';
import {usePublicParcels} from '@/hooks/usePublicParcels';

/** The reported parcel among its public neighbours. */
export function CaseMap({parcel}: {parcel: PublicParcel}) {
  const {t} = useTranslation();
  const [bounds, setBounds] = useState<LatLonBounds | null>(null);
  const {parcels} = usePublicParcels(bounds);

  return (
    <StaticMap
      points={parcel.vertices}
      accessibilityLabel={t('community.moderation.cases.mapLabel')}
      onCameraIdle={viewport => setBounds(viewport.bounds)}
      className="h-56 rounded-xl">
      <PublicParcelLayer parcels={parcels} />
      <ParcelShape points={parcel.vertices} />
    </StaticMap>
  );
}
