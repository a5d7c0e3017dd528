import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';
import type { FilePicker, PickedFile } from './types';

function picked(uri: string, name?: string | null, type?: string | null, bytes?: number | null): PickedFile {
  const file = { uri, name: name ?? 'Artwork', type: type ?? 'application/octet-stream' };
  return { file, name: file.name, bytes: bytes ?? undefined };
}

async function pickPhotos(many: boolean): Promise<PickedFile[] | 'denied'> {
  // Android's system picker needs no permission.
  if (Platform.OS === 'ios') {
    const access = await request(PERMISSIONS.IOS.PHOTO_LIBRARY);
    if (access !== RESULTS.GRANTED && access !== RESULTS.LIMITED) return 'denied';
  }
  // No size or quality options: with any of them the picker re-encodes, and PNGs lose their transparency.
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: many ? 0 : 1,
    assetRepresentationMode: 'current',
  });
  if (errorCode === 'permission') return 'denied';
  if (errorCode) throw new Error(errorMessage);
  return assets.flatMap(({ uri, fileName, type, fileSize }) =>
    uri ? picked(uri, fileName, type, fileSize) : [],
  );
}

async function pickDocuments(many: boolean): Promise<PickedFile[]> {
  try {
    const documents = await pick({ type: [types.allFiles], allowMultiSelection: many });
    return documents.map(({ uri, name, type, size }) => picked(uri, name, type, size));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}

export const filePicker: FilePicker = {
  sources: ['photos', 'files'],
  pick: (source, many) => (source === 'photos' ? pickPhotos(many) : pickDocuments(many)),
};
