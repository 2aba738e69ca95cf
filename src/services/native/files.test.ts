import '../../../dev/jest/nativeLibraries';
import {pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {files} from './files';

const CSV_FILE = {fileName: 'kyytitori-2027-01.csv', content: new Blob()};

/** React Native's FileReader calls a Blob without a type application/octet-stream. */
function setFileReader({error}: {error?: Error} = {}) {
  global.FileReader = class {
    result = 'data:application/octet-stream;base64,YTti';
    error = error;
    readAsDataURL() {
      return error ? this.onerror() : this.onload();
    }
  };
}

test('describes a picked file as a part of a multipart body', async () => {
  const part = {uri: 'content://1', name: 'lupa.pdf', type: 'application/pdf'};
  pick.mockResolvedValue([{...part, size: 100}]);

  expect(await files.pickDocument()).toEqual({
    name: 'lupa.pdf',
    size: 100,
    formValue: part,
  });
});

test('supplies a name and a type that the provider omits', async () => {
  pick.mockResolvedValue([{uri: 'content://1', name: null, type: null}]);

  expect((await files.pickDocument()).formValue).toMatchObject({
    name: 'document',
    type: 'application/octet-stream',
  });
});

test('resolves with null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await files.pickDocument()).toBeNull();
});

test('rejects when the picker fails', async () => {
  const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
  pick.mockRejectedValue(error);

  await expect(files.pickDocument()).rejects.toBe(error);
});

test('shares a file with the type of its extension', async () => {
  setFileReader();

  await files.shareFile(CSV_FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'data:text/csv;base64,YTti',
    type: 'text/csv',
    filename: Platform.select({
      ios: 'kyytitori-2027-01.csv',
      android: 'kyytitori-2027-01',
    }),
    useInternalStorage: true,
    failOnCancel: false,
  });
});

test('rejects when the content cannot be read', async () => {
  setFileReader({error: new Error('The specified blob is invalid')});

  await expect(files.shareFile(CSV_FILE)).rejects.toThrow('blob is invalid');
});
