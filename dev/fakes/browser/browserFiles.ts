import type {SharedFile} from '@/services';

import type {ChooseFile} from '../fakeFilePicker';

export const chooseBrowserFile: ChooseFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = async () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {name: file.name, content: new Uint8Array(await file.arrayBuffer())}
          : null,
      );
    };
    input.click();
  });

export function downloadFile({name, mimeType, content}: SharedFile) {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new File([part], name, {type: mimeType}));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
