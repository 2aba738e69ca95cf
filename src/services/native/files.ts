import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {FileService} from '../types';

const DOCUMENT_TYPES = Platform.select({
  ios: ['com.adobe.pdf', 'public.jpeg', 'public.png'],
  default: ['application/pdf', 'image/jpeg', 'image/png'],
});
const UNKNOWN_MIME_TYPE = 'application/octet-stream';
const MIME_TYPES: Record<string, string> = {
  csv: 'text/csv',
  jpg: 'image/jpeg',
  json: 'application/json',
  pdf: 'application/pdf',
  png: 'image/png',
};

function readAsBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve(String(reader.result).replace(/^data:.*?base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

export const files: FileService = {
  async pickDocument() {
    try {
      const [file] = await pick({type: DOCUMENT_TYPES});
      const name = file.name ?? 'document';
      // Android refuses a multipart part without a type.
      const type = file.type ?? UNKNOWN_MIME_TYPE;
      return {name, size: file.size, formValue: {uri: file.uri, name, type}};
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },

  async shareFile({fileName, content}) {
    const dotIndex = fileName.lastIndexOf('.');
    // A downloaded Blob has no type on Android.
    const type = MIME_TYPES[fileName.slice(dotIndex + 1)] ?? UNKNOWN_MIME_TYPE;
    await Share.open({
      url: `data:${type};base64,${await readAsBase64(content)}`,
      type,
      // Android appends the extension of `type`.
      filename: Platform.OS === 'ios' ? fileName : fileName.slice(0, dotIndex),
      // The library's FileProvider does not cover the external cache, its default.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
