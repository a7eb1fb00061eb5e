import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { NOTES_TEXT } from '../../constants/text/notesText';
import { useServices } from '../../services/servicesContext';
import { useNotesStyles } from './notesStyles';

interface SnapshotImageProps {
  /** Undefined for a note that has no snapshot. */
  path: string | undefined;
  variant: 'thumbnail' | 'snapshot';
}

/** The base64 form of the bytes FF D8 FF, with which every JPEG starts. */
const JPEG_PREFIX = '/9j/';
const CACHE_TIME_MS = 10_000;

export function SnapshotImage({ path, variant }: SnapshotImageProps): ReactElement {
  const styles = useNotesStyles();
  const { files } = useServices();
  const readDataUri = async (picturePath: string): Promise<string> => {
    const base64 = await files.readBase64(picturePath);
    return `data:image/${base64.startsWith(JPEG_PREFIX) ? 'jpeg' : 'png'};base64,${base64}`;
  };
  const { data: uri, isError } = useQuery({
    queryKey: ['snapshot', path],
    queryFn: path ? () => readDataUri(path) : skipToken,
    staleTime: Infinity,
    gcTime: CACHE_TIME_MS,
  });
  const isThumbnail = variant === 'thumbnail';
  return (
    <View aria-hidden={isThumbnail} style={[styles.picture, styles[variant]]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible={!isThumbnail}
          accessibilityLabel={NOTES_TEXT.snapshot}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={isError ? 'image-broken-variant' : 'note-text-outline'}
          size={32}
          color="outline"
        />
      )}
    </View>
  );
}
