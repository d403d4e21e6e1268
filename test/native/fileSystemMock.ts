/** react-native-fs and the document picker, on the mock phone's files. */
import {phone} from './mockPhone';

export const CachesDirectoryPath = '/cache';

const normalizePath = (path: string) => path.replace(/^file:\/\//, '');

function getFile(path: string) {
  const content = phone.files.get(normalizePath(path));
  if (!content) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

export const mkdir = async () => {};
export const stat = async (path: string) => ({size: getFile(path).length});
export const readFile = jest.fn(async (path: string) =>
  getFile(path).toString('utf8'),
);
export const writeFile = jest.fn(
  async (path: string, content: string, encoding: 'utf8' | 'base64') =>
    void phone.files.set(path, Buffer.from(content, encoding)),
);

export async function unlink(path: string) {
  const paths = [...phone.files.keys()].filter(key =>
    key.startsWith(normalizePath(path)),
  );
  if (paths.length === 0) {
    throw new Error(`ENOENT: ${path}`);
  }
  paths.forEach(key => phone.files.delete(key));
}

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};
export const isErrorWithCode = (error: object) => 'code' in error;

export async function pick() {
  if (!phone.pickedFile) {
    throw Object.assign(new Error('cancelled'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  }
  const {name, size} = phone.pickedFile;
  return [{uri: 'content://documents/1', name, size}];
}

export const keepLocalCopy = jest.fn(async (): Promise<object[]> => {
  const path = '/cache/local copy/picked.txt';
  phone.files.set(path, phone.pickedFile?.content ?? Buffer.alloc(0));
  return [{status: 'success', localUri: `file://${encodeURI(path)}`}];
});
