import {useTranslation} from 'react-i18next';

import {MissingItem} from '@/components/MissingItem';
import {useNavigationTarget} from '@/hooks/useNavigationTarget';
import type {ScreenProps} from '@/navigation/routeParams';

import {DirectionsView} from './components/DirectionsView';
import {getVertexKey} from './useStakeOut';

export function DirectionsScreen({route}: ScreenProps<'Directions'>) {
  const {t} = useTranslation();
  const target = useNavigationTarget(route.params.target);

  if (!target) {
    return <MissingItem title={t('find.directions.title')} />;
  }
  // Sync can replace an item's vertices, and the stake-out state holds indexes into them.
  return (
    <DirectionsView
      key={target.points.map(getVertexKey).join()}
      target={target}
    />
  );
}
