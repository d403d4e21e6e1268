import {phone} from '../../test/native/mockDeviceLibraries';

import Share from 'react-native-share';

import {
  keepLocalCopy,
  readFile,
  writeFile,
} from '../../test/native/fileSystemMock';
import {filePicker} from './filePicker';
import {createFileSharing} from './fileSharing';

describe('file sharing', () => {
  const file = {name: 'Pășune #1.csv', mimeType: 'text/csv', content: 'ă'};

  it('shares an encoded URL in the cache directory', async () => {
    await createFileSharing().shareFile(file);
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'file:///cache/exports/P%C4%83%C8%99une%20%231.csv',
        type: 'text/csv',
      }),
    );
  });

  it('writes binary content unchanged', async () => {
    const content = new Uint8Array([0, 255, 128, 10]);
    await createFileSharing().shareFile({...file, name: 'a.pdf', content});
    expect(phone.files.get('/cache/exports/a.pdf')).toEqual(
      Buffer.from(content),
    );
  });

  it('removes the files of an earlier run', async () => {
    phone.files.set('/cache/exports/old.csv', Buffer.from('old'));
    await createFileSharing().shareFile({...file, name: 'new.csv'});
    expect([...phone.files.keys()]).toEqual(['/cache/exports/new.csv']);
  });

  it('rejects without opening the sheet when the write fails', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(createFileSharing().shareFile(file)).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('the file picker', () => {
  function pickFile(size: number | null, maxBytes: number) {
    phone.pickedFile = {name: 'plan.txt', content: Buffer.from('12345'), size};
    return filePicker.pickTextFile({maxBytes});
  }

  it('does not copy a file whose reported size is too large', async () => {
    await pickFile(5, 4);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('does not read an oversized file whose provider reports no size', async () => {
    expect(await pickFile(null, 4)).toEqual({status: 'too_large'});
    expect(readFile).not.toHaveBeenCalled();
  });

  it('removes its local copy', async () => {
    expect(await pickFile(5, 5)).toMatchObject({text: '12345'});
    expect(phone.files.size).toBe(0);
  });

  it('reports a file that cannot be copied', async () => {
    keepLocalCopy.mockResolvedValueOnce([
      {status: 'error', copyError: 'offline'},
    ]);
    expect(await pickFile(5, 5)).toEqual({status: 'unreadable'});
  });

  it('reports a file that cannot be read', async () => {
    readFile.mockRejectedValueOnce(new Error('EACCES'));
    expect(await pickFile(5, 5)).toEqual({status: 'unreadable'});
  });
});
