import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createFilePicker } from './filePickerAdapter';
import { createFileSystem } from './fileSystemAdapter';
import { createFileTransfer } from './fileTransferAdapter';

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('react-native-fs', () => ({ default: { CachesDirectoryPath: '/cache' } }));
vi.mock('react-native-blob-util', () => ({ default: { wrap: path => path } }));
vi.mock('react-native-image-picker', () => ({ launchImageLibrary: vi.fn() }));
vi.mock('@react-native-documents/picker', () => ({
  pick: vi.fn(),
  keepLocalCopy: vi.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const fileSystem = createFileSystem();
let files;

function readContent(path) {
  if (!files.has(path)) throw new Error('File does not exist');
  return files.get(path);
}

async function unlink(path) {
  readContent(path);
  files.delete(path);
}

beforeEach(() => {
  Platform.OS = 'ios';
  files = new Map([['/audio', '0123456789']]);
  Object.assign(RNFS, {
    unlink,
    exists: async path => files.has(path),
    stat: async path => ({ size: readContent(path).length }),
    readFile: async path => btoa(readContent(path)),
    readDir: async () => [...files.keys()].map(path => ({ path, name: path.split('/').at(-1) })),
    async writeFile(path, content) {
      const isUri = Platform.OS === 'android';
      files.set(isUri ? decodeURIComponent(new URL(`file://${path}`).pathname) : path, content);
    },
    async moveFile(sourcePath, destinationPath) {
      if (files.has(destinationPath)) throw new Error('An item with the same name already exists');
      files.set(destinationPath, readContent(sourcePath)).delete(sourcePath);
    },
  });
  BlobUtil.fs = {
    unlink,
    dirs: { CacheDir: '/cache' },
    slice: async (path, slicePath, start, end) =>
      files.set(slicePath, readContent(path).slice(start, end)),
  };
});

describe('file system', () => {
  test.each(['android', 'ios'])('keeps URI delimiters in a file name on %s', async platform => {
    Platform.OS = platform;

    await fileSystem.writeFile('/Call #2: 50%?.txt', 'text', 'utf8');

    expect(files.get('/Call #2: 50%?.txt')).toBe('text');
  });

  test('a move replaces its destination', async () => {
    files.set('/new', 'new');

    await fileSystem.moveFile('/new', '/audio');

    expect([...files]).toEqual([['/audio', 'new']]);
  });

  test('a move from a missing source keeps its destination', async () => {
    await expect(fileSystem.moveFile('/missing', '/audio')).rejects.toThrow('does not exist');
    expect(files.has('/audio')).toBe(true);
  });

  test('reads a byte range', async () => {
    expect(await fileSystem.readRange('/audio', 2, 3)).toEqual(new TextEncoder().encode('234'));
  });
});

describe('file transfer', () => {
  const transfer = createFileTransfer(fileSystem);
  const request = {
    url: 'https://quotepin.example',
    headers: {},
    path: '/audio',
    offsetBytes: 2,
    sizeBytes: 3,
    signal: new AbortController().signal,
    onProgress: vi.fn(),
  };

  /** Without a `status`, the request stays pending until it is cancelled. */
  function mockResponse({ status, text, headers = {} } = {}) {
    const sentBodies = [];
    BlobUtil.config = ({ path }) => ({
      fetch(_method, _url, _headers, bodyPath) {
        sentBodies.push(files.get(bodyPath));
        if (path) files.set(path, text);
        let cancel;
        const task = new Promise((resolve, reject) => {
          cancel = () => reject(new Error('canceled'));
          if (status) resolve({ info: () => ({ status, headers }), text: () => text });
        });
        return Object.assign(task, { cancel, progress: () => task, uploadProgress: () => task });
      },
    });
    return sentBodies;
  }

  test('uploads only the requested range', async () => {
    const sentBodies = mockResponse({ status: 204, text: '' });

    expect(await transfer.uploadRange(request)).toEqual({ status: 204, text: '' });
    expect(sentBodies).toEqual(['234']);
  });

  test('an abort cancels the upload and leaves no slice', async () => {
    const sentBodies = mockResponse();
    const controller = new AbortController();
    const upload = transfer.uploadRange({ ...request, signal: controller.signal });
    await expect.poll(() => sentBodies).toHaveLength(1);

    controller.abort();

    await expect(upload).rejects.toThrow('canceled');
    expect([...files.keys()]).toEqual(['/audio']);
  });

  test('an aborted signal sends nothing', async () => {
    const sentBodies = mockResponse();

    await expect(transfer.uploadRange({ ...request, signal: AbortSignal.abort() })).rejects.toThrow(
      'aborted'
    );
    expect(sentBodies).toEqual([]);
  });

  test('a download replaces the file', async () => {
    mockResponse({ status: 200, text: 'new', headers: { 'content-length': '3' } });

    await transfer.downloadFile(request);

    expect([...files]).toEqual([['/audio', 'new']]);
  });

  test('an error body is returned and not stored', async () => {
    mockResponse({ status: 401, text: 'expired' });

    expect(await transfer.downloadFile(request)).toEqual({ status: 401, text: 'expired' });
    expect([...files]).toEqual([['/audio', '0123456789']]);
  });

  test('a truncated download rejects', async () => {
    mockResponse({ status: 200, text: 'new', headers: { 'Content-Length': '9' } });

    await expect(transfer.downloadFile(request)).rejects.toThrow('3 of 9 bytes');
  });
});

describe('file picker', () => {
  const picker = createFilePicker(fileSystem);

  test('a cancelled pick resolves to null', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await picker.pickMediaDocument()).toBeNull();
  });

  test('copies a document whose URI is percent-encoded', async () => {
    files.set('/cache/a b/document', 'media');
    pick.mockResolvedValue([{ uri: 'content://media/1' }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/a%20b/document' },
    ]);
    const file = await picker.pickMediaDocument();

    await file.copyTo('/imported');

    expect(files.get('/imported')).toBe('media');
  });

  test('a failed copy rejects', async () => {
    pick.mockResolvedValue([{ uri: 'content://media/1' }]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
    const file = await picker.pickMediaDocument();

    await expect(file.copyTo('/imported')).rejects.toThrow('ENOSPC');
  });

  test('an imported library video leaves no copy in the cache', async () => {
    const prefix = '/cache/rn_image_picker_lib_temp_';
    files.set(`${prefix}1.mp4`, 'video').set(`${prefix}2.mp4`, 'video');
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: `file://${prefix}2.mp4` }] });
    const file = await picker.pickLibraryVideo();

    await file.copyTo('/imported');

    expect([...files.keys()]).toEqual(['/audio', '/imported']);
  });
});
