import type { Artwork } from '@printshop/contract';
import { useIsFocused } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import { useOffline } from '../data/connection';
import { useNavigate } from '../data/navigation';
import { useIsSignedIn } from '../data/session';
import { useStartUploads } from '../data/uploads';
import { filePicker } from '../platform/file-picker';
import type { PickedFile } from '../platform/types';
import { Button, IconButton, ListRow, Notice, Sheet, toast } from '../ui';

interface Props {
  label?: string;
  kind?: 'primary' | 'secondary';
  many?: boolean;
  grow?: boolean;
  /** Shows the icon alone. */
  compact?: boolean;
  /** Called as each file finishes. Without `many`, only for the first of several dropped files. */
  onUploaded?: (artwork: Artwork, fileCount: number) => void;
  /** Called as the uploads start. */
  onPicked?: (fileCount: number) => void;
}

/**
 * Picks files and starts their uploads, which UploadProgress shows. While its screen is in front, it also takes
 * files dropped or pasted there. A guest is asked to sign in first.
 */
export function UploadButton({
  label = 'Upload',
  kind,
  many = false,
  grow,
  compact,
  onUploaded,
  onPicked,
}: Props): ReactElement {
  const navigation = useNavigate();
  const isSignedIn = useIsSignedIn();
  const isOffline = useOffline();
  const isFocused = useIsFocused();
  const startUploads = useStartUploads();
  const [isHovered, setHovered] = useState(false);
  const [sheet, setSheet] = useState<'sources' | 'denied'>();

  function upload(files: PickedFile[]): void {
    if (!isSignedIn) return navigation.navigate('SignIn');
    startUploads(files, (artwork, index) => (many || index === 0) && onUploaded?.(artwork, files.length));
    onPicked?.(files.length);
  }
  const onReceived = useEffectEvent(upload);
  useEffect(
    () => (isFocused ? filePicker.receive?.((files) => onReceived(files), setHovered) : undefined),
    [isFocused],
  );

  async function pick(source: 'photos' | 'files'): Promise<void> {
    const files = await filePicker
      .pick(source, many)
      .catch(() => toast("That file couldn't be opened. Try another."));
    setSheet(files === 'denied' ? 'denied' : undefined);
    if (Array.isArray(files)) upload(files);
  }

  function start(): void {
    if (!isSignedIn) navigation.navigate('SignIn');
    else if (filePicker.sources.length > 1) setSheet('sources');
    else void pick('files');
  }

  const action = {
    label: isOffline ? 'Reconnect to upload' : isHovered ? 'Drop to upload' : label,
    disabled: isOffline,
    icon: Upload,
    onPress: start,
  };
  return (
    <>
      {compact && !isHovered ? <IconButton {...action} /> : <Button {...action} kind={kind} grow={grow} />}
      {sheet && (
        <Sheet title="Upload artwork" onClose={() => setSheet(undefined)}>
          {sheet === 'denied' && (
            <Notice
              tone="warning"
              message="Photo access is off. Open Settings, tap Photos and allow access, or choose from Files."
              action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
            />
          )}
          <ListRow label="Photos" icon={Images} onPress={() => pick('photos')} />
          <ListRow label="Files" icon={FolderOpen} onPress={() => pick('files')} />
        </Sheet>
      )}
    </>
  );
}
