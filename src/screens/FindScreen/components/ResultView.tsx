import Navigation from 'lucide-react-native/icons/navigation';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {FindQuery} from '@/atoms/find';
import {Button} from '@/components/Button';
import {MapFrame} from '@/components/map/MapFrame';
import {TargetLayer} from '@/components/map/TargetLayer';
import {useFittedPoints} from '@/hooks/useFittedPoints';
import {useMapCamera} from '@/hooks/useMapCamera';
import {useNavigationTarget} from '@/hooks/useNavigationTarget';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useLanguage} from '@/i18n/useLanguage';

import {formatQuery} from '../findForm';
import type {SearchOutcome} from '../useSearchOutcome';
import {MatchPicker} from './MatchPicker';
import {ResultDetails} from './ResultDetails';
import {SearchBar} from './SearchBar';
import {SwappedReadingRow} from './SwappedReadingRow';

const RESULT_ZOOM = 17;

interface ResultViewProps {
  result: SearchOutcome & {status: 'found'};
  onEdit: () => void;
  onSearch: (query: FindQuery) => void;
}

export function ResultView({
  result: {query, targets, swapped},
  onEdit,
  onSearch,
}: ResultViewProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const [matchIndex, setMatchIndex] = useState(0);
  const selectedTarget = targets[matchIndex] ?? targets[0];
  const target = useNavigationTarget(selectedTarget);
  const camera = useMapCamera({initialPoints: target?.points});
  useFittedPoints(
    camera,
    target?.points ?? null,
    target?.key,
    target?.isParcel ? undefined : RESULT_ZOOM,
  );

  return (
    <MapFrame
      camera={camera}
      topBar={
        <SearchBar
          text={formatQuery(query, language)}
          onBack={navigation.goBack}
          onPress={onEdit}
        />
      }
      panel={
        <>
          <MatchPicker
            matchCount={targets.length}
            selectedIndex={matchIndex}
            onSelect={setMatchIndex}
          />
          {target && <ResultDetails target={target} />}
          {swapped && (
            <SwappedReadingRow
              point={swapped.point}

              onPress={() => onSearch(swapped.query)}
            />
          )}
        </>
      }
      panelFooter={
        <Button
          icon={Navigation}
          label={t('common.go')}
          onPress={() =>
            navigation.navigate('Directions', {target: selectedTarget})
          }
        />
      }>
      {target && (
        <TargetLayer
          points={target.points}
          isParcel={target.isParcel}
          viewport={camera.viewport}
        />
      )}
    </MapFrame>
  );
}
