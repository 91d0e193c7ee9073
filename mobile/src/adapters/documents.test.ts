import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { nativeDocuments } from './documents';
import { contentByUri, File } from './testing/fakeFileSystem';

jest.mock('expo-file-system', () => require('./testing/fakeFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  contentByUri.clear();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const uri = 'file:///cache/Print/random.pdf';
    contentByUri.set(uri, `PDF of ${options?.html}`);
    return { uri, numberOfPages: 1 };
  });
});

it('shares a CSV file with the type that each platform reads', async () => {
  await nativeDocuments.shareCsv('IFTA.csv', 'IL,120');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/IFTA.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

it('overwrites an earlier CSV file of the same name', async () => {
  await nativeDocuments.shareCsv('IFTA.csv', 'first');
  await nativeDocuments.shareCsv('IFTA.csv', 'second');

  expect(contentByUri.get('file:///cache/IFTA.csv')).toBe('second');
});

it('shares a PDF under fileName instead of the generated name', async () => {
  await nativeDocuments.sharePdf('Logs.pdf', 'logs');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/Logs.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('overwrites an earlier PDF of the same name', async () => {
  await nativeDocuments.sharePdf('Logs.pdf', 'first');
  await nativeDocuments.sharePdf('Logs.pdf', 'second');

  expect([...contentByUri]).toEqual([['file:///cache/Logs.pdf', 'PDF of second']]);
});

it('resolves to null when the file picker is cancelled', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await nativeDocuments.pickFile()).toBeNull();
});

describe('shareZip', () => {
  const source = { uri: 'https://dutyline.example/audit-archive', headers: {} };
  const onProgress = jest.fn();
  const shareZip = (fileName) =>
    nativeDocuments.shareZip(fileName, source, { onProgress, signal: new AbortController().signal });

  beforeEach(() => contentByUri.set(source.uri, 'ZIP'));

  it('reports the downloaded bytes', async () => {
    await shareZip('Audit.zip');

    expect(onProgress).toHaveBeenLastCalledWith(3);
  });

  it('keeps only the latest archive', async () => {
    await shareZip('First.zip');
    await shareZip('Second.zip');

    expect([...contentByUri.keys()]).toEqual([source.uri, 'file:///cache/archives/Second.zip']);
  });

  it('rejects with download_failed when the server has no such file', async () => {
    contentByUri.delete(source.uri);

    await expect(shareZip('Audit.zip')).rejects.toMatchObject({ code: 'download_failed' });
  });
});
