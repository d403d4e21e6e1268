import {
  calculateDistance,
  type CapturedVertex,
  formatAccuracy,
  formatDistance,
  formatLength,
  formatStereo70Point,
  VERTEX_SOURCE_LABELS,
} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {ListRow} from '@/components/ListRow';
import {useDevicePosition} from '@/hooks/useLocation';
import {useLanguage} from '@/i18n/useLanguage';

interface VertexRowProps {
  vertices: readonly CapturedVertex[];
  index: number;
  onPress: () => void;
}

export function VertexRow({vertices, index, onPress}: VertexRowProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const position = useDevicePosition();
  const nextIndex = (index + 1) % vertices.length;
  const [vertex, next] = [vertices[index], vertices[nextIndex]];

  if (!vertex || !next) {
    return null;
  }
  const name = t('measure.vertex.name', {number: index + 1});
  const distance =
    position &&
    t('measure.list.distance', {
      distance: formatDistance(calculateDistance(vertex, position), language),
    });
  const source = [
    VERTEX_SOURCE_LABELS[language][vertex.source],
    vertex.accuracyM && formatAccuracy(vertex.accuracyM, language),
  ]
    .filter(Boolean)
    .join(' ');
  const side =
    nextIndex !== index &&
    t('measure.list.side', {
      length: formatLength(calculateDistance(vertex, next), language),
      number: nextIndex + 1,
    });

  return (
    <ListRow
      className="border-t border-gray-20"
      title={[name, distance].filter(Boolean).join(' · ')}
      subtitle={[source, side].filter(Boolean).join(' · ')}
      onPress={onPress}>
      <AppText variant="secondary" isNumeric>
        {formatStereo70Point(vertex, language)}
      </AppText>
    </ListRow>
  );
}
