import {
  createExportFile,
  createExportFileName,
  type ExportFormat,
} from '@hotar/core';
import {useMutation} from '@tanstack/react-query';

import {getItemPdf} from '@/generated';
import {useLanguage} from '@/i18n/useLanguage';
import {useServices, type SharedFile} from '@/services';
import type {Item} from '@/sync/item';

import {useApiClient} from './useApiClient';

export type ExportRequest =
  {format: ExportFormat; items: readonly Item[]} | {format: 'pdf'; item: Item};

/** Opens the share sheet with a file. Only the PDF needs the server. */
export function useExport() {
  const client = useApiClient();
  const language = useLanguage();
  const {fileSharing} = useServices();

  async function createFile(request: ExportRequest): Promise<SharedFile> {
    if (request.format !== 'pdf') {
      const {fileName, mimeType, content} = createExportFile(
        request.items,
        request.format,
        language,
      );
      return {name: fileName, mimeType, content};
    }
    const {item} = request;
    const {data} = await getItemPdf({
      client,
      path: {id: item.id},
      query: {language},
      responseType: 'arraybuffer',
    });
    return {
      name: createExportFileName([item], 'pdf'),
      mimeType: 'application/pdf',
      // The generated type is Blob whatever `responseType` is.
      content: new Uint8Array(data as unknown as ArrayBuffer),
    };
  }

  return useMutation({
    mutationFn: async (request: ExportRequest) =>
      fileSharing.shareFile(await createFile(request)),
  });
}
