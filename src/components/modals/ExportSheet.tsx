import {EXPORT_FORMATS} from '@hotar/core';
import Braces from 'lucide-react-native/icons/braces';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Earth from 'lucide-react-native/icons/earth';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {getReasonCode} from '@/api/reasonCode';
import {colors} from '@/constants/theme';
import {useExport, type ExportRequest} from '@/hooks/useExport';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSession} from '@/hooks/useSession';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import type {LocalItem} from '@/sync/item';

import {ListRow} from '../ListRow';
import {Notice} from '../Notice';
import {BottomSheet} from './BottomSheet';

const FORMATS = {
  pdf: {title: 'PDF', icon: FileText},
  csv: {title: 'CSV', icon: Table},
  dxf: {title: 'DXF', icon: DraftingCompass},
  kml: {title: 'KML', icon: Earth},
  geojson: {title: 'GeoJSON', icon: Braces},
};

interface ExportSheetProps {
  /** The PDF is offered for exactly one item. */
  items: readonly LocalItem[];
  isOpen: boolean;
  onClose: () => void;
}

/** Stays open under the share sheet, which iOS drops while a modal is closing. */
export function ExportSheet({items, isOpen, onClose}: ExportSheetProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useSession().status === 'signedIn';
  const exportMutation = useExport();
  const onlyItem = items.length === 1 ? items[0] : undefined;

  const requests: ExportRequest[] = EXPORT_FORMATS.map(format => ({
    format,
    items,
  }));
  if (onlyItem) {
    requests.push({format: 'pdf', item: onlyItem});
  }

  function findPdfBlocker() {
    if (!isSignedIn) {
      return 'pdfNeedsAccount';
    }
    if (!isOnline) {
      return 'pdfNeedsConnection';
    }
    return onlyItem?.syncState === 'synced' ? null : 'pdfNeedsSync';
  }

  function closeSheet() {
    exportMutation.reset();
    onClose();
  }

  function startExport(request: ExportRequest) {
    exportMutation.mutate(request, {
      onSuccess: outcome => outcome === 'shared' && closeSheet(),
    });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('items.export.title')}>
      {exportMutation.isError && (
        <Notice
          tone="error"
          title={t('items.export.failed')}
          message={translateReasonCode(t, getReasonCode(exportMutation.error))}
        />
      )}
      <View>
        {requests.map(request => {
          const {format} = request;
          const blocker = format === 'pdf' ? findPdfBlocker() : null;
          const isRunning =
            exportMutation.isPending &&
            exportMutation.variables.format === format;
          return (
            <ListRow
              key={format}
              {...FORMATS[format]}
              subtitle={t(`items.export.${blocker ?? format}`)}
              isDisabled={blocker !== null || exportMutation.isPending}
              trailing={
                isRunning ? (
                  <ActivityIndicator
                    color={colors.brand[50]}
                    aria-label={t('common.loading')}
                  />
                ) : null
              }
              onPress={() => startExport(request)}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}
